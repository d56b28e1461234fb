import { CAPTION_MAX_LENGTH } from '@sameroll/contracts/posts';
import { getTextLength } from '@sameroll/contracts/text';
import { type Control, useController } from 'react-hook-form';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { InlineError } from '../../../components/InlineError';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedInput } from '../../../components/ThemedInput';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';
import type { PostFormValues } from '../hooks/usePostForm';

export function CaptionInput({
  control,
  style,
}: {
  control: Control<PostFormValues>;
  style?: StyleProp<ViewStyle>;
}) {
  const { field, fieldState } = useController({ control, name: 'caption' });
  return (
    <SurfaceCard style={[styles.card, style]}>
      <ThemedText aria-hidden variant="overline" color="textSecondary">
        Caption
      </ThemedText>
      <ThemedInput
        multiline
        ref={field.ref}
        label="Caption"
        placeholder="Say something, or don't"
        value={field.value}
        onChangeText={field.onChange}
        style={styles.input}
      />
      <InlineError
        text={fieldState.error && `Use up to ${CAPTION_MAX_LENGTH} characters.`}
      />
      <ThemedText
        variant="caption"
        align="right"
        color={fieldState.error ? 'danger' : 'textSecondary'}
      >
        {getTextLength(field.value)} / {CAPTION_MAX_LENGTH}
      </ThemedText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: 14 },
  input: {
    flexGrow: 1,
    minHeight: 72,
    maxHeight: 220,
    padding: 0,
    textAlignVertical: 'top',
  },
});
