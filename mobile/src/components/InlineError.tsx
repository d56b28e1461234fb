import { useEffect } from 'react';

import { useDevice } from '../context/DeviceContext';
import { ThemedText } from './ThemedText';

/** Shows and announces text; renders nothing without it. */
export function InlineError({ text }: { text?: string | null }) {
  const { systemSettings } = useDevice();
  useEffect(() => {
    if (text) {
      systemSettings.announceText(text);
    }
  }, [systemSettings, text]);

  return text ? (
    <ThemedText role="alert" variant="caption" color="danger">
      {text}
    </ThemedText>
  ) : null;
}
