import { zodResolver } from '@hookform/resolvers/zod';
import {
  COMMENT_MAX_LENGTH,
  createCommentSchema,
} from '@sameroll/contracts/comments';
import { getTextLength } from '@sameroll/contracts/text';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { InlineError } from '../../../components/InlineError';
import { RoundButton } from '../../../components/RoundButton';
import { ThemedInput } from '../../../components/ThemedInput';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { CONTROL_HEIGHT, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { useEnqueueComment } from '../hooks/useEnqueueComment';

const formSchema = createCommentSchema.pick({ body: true });

interface CommentComposerProps {
  postId: string;
  onEnqueued: () => void;
}

export function CommentComposer({ postId, onEnqueued }: CommentComposerProps) {
  const styles = useStyles(buildStyles);
  const enqueueing = useEnqueueComment(postId);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { body: '' },
  });
  const { field, fieldState } = useController({ control, name: 'body' });
  const length = getTextLength(field.value);
  const isInvalid =
    length > COMMENT_MAX_LENGTH || (length > 0 && fieldState.invalid);

  useDiscardConfirmation(length > 0, 'Discard your comment?');

  const submitForm = handleSubmit(({ body }) => {
    // Clearing first makes a second press harmless.
    reset({ body: '' });
    enqueueing.mutate(body, {
      onSuccess: onEnqueued,
      onError: () => reset({ body }),
    });
  });

  return (
    <>
      <InlineError
        text={isInvalid ? `Use 1 to ${COMMENT_MAX_LENGTH} characters.` : null}
      />
      <View style={styles.row}>
        <ThemedInput
          multiline
          ref={field.ref}
          label="Add a comment"
          placeholder="Add a comment"
          value={field.value}
          onChangeText={field.onChange}
          style={styles.input}
        />
        <RoundButton
          variant="primary"
          icon={ArrowUp}
          label="Send comment"
          isDisabled={length === 0 || isInvalid}
          onPress={submitForm}
        />
      </View>
    </>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
    input: {
      flex: 1,
      minHeight: CONTROL_HEIGHT.minimum,
      maxHeight: 112,
      paddingHorizontal: SPACING.lg,
      paddingVertical: 10,
      borderRadius: CONTROL_HEIGHT.minimum / 2,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
  });
