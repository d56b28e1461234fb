import { zodResolver } from '@hookform/resolvers/zod';
import {
  COMMENT_MAX_LENGTH,
  createCommentSchema,
} from '@sameroll/contracts/comments';
import { getTextLength } from '@sameroll/contracts/text';
import { useController, useForm } from 'react-hook-form';

import { ComposerBar } from '../../../components/ComposerBar';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { useEnqueueComment } from '../hooks/useEnqueueComment';

const formSchema = createCommentSchema.pick({ body: true });

interface CommentComposerProps {
  postId: string;
  onEnqueued: () => void;
}

export function CommentComposer({ postId, onEnqueued }: CommentComposerProps) {
  const enqueueMutation = useEnqueueComment(postId);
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
    enqueueMutation.mutate(body, {
      onSuccess: onEnqueued,
      onError: () => reset({ body }),
    });
  });

  return (
    <ComposerBar
      ref={field.ref}
      label="Add a comment"
      value={field.value}
      onChangeText={field.onChange}
      errorText={
        isInvalid ? `Use 1 to ${COMMENT_MAX_LENGTH} characters.` : null
      }
      sendLabel="Send comment"
      canSend={length > 0 && !isInvalid}
      onSend={submitForm}
    />
  );
}
