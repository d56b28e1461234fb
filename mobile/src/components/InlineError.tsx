import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

/** Shows and announces text; renders nothing without it. */
export function InlineError({ text }: { text?: string | null }) {
  useAnnouncement(text);

  return text ? (
    <ThemedText role="alert" variant="caption" color="danger">
      {text}
    </ThemedText>
  ) : null;
}
