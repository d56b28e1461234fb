import {
  MESSAGE_MAX_LENGTH,
  messageTextSchema,
} from '@sameroll/contracts/messages';
import { getTextLength } from '@sameroll/contracts/text';
import type { ReactNode } from 'react';

import { ComposerBar } from '../../../components/ComposerBar';
import { useEnqueueMessage } from '../hooks/useEnqueueMessage';
import { useMessageDraft } from '../hooks/useMessageDraft';

interface ThreadComposerProps {
  chatId: string;
  label: string;
  /** The buttons before the field. */
  children: ReactNode;
}

function describeInvalidText(text: string): string {
  return getTextLength(text) > MESSAGE_MAX_LENGTH
    ? `Messages hold up to ${MESSAGE_MAX_LENGTH} characters.`
    : "This message has characters that can't be sent.";
}

export function ThreadComposer({
  chatId,
  label,
  children,
}: ThreadComposerProps) {
  const [text, setText] = useMessageDraft(chatId);
  const enqueueMutation = useEnqueueMessage();
  const validText = messageTextSchema.safeParse(text).data;
  const isInvalid = !validText && text.trim() !== '';

  function sendText() {
    if (validText) {
      enqueueMutation.mutate(
        { chatId, text: validText },
        { onError: () => setText(text) },
      );
      setText('');
    }
  }

  return (
    <ComposerBar
      label={label}
      value={text}
      onChangeText={setText}
      errorText={isInvalid ? describeInvalidText(text) : null}
      leading={children}
      sendLabel="Send"
      canSend={Boolean(validText)}
      onSend={sendText}
    />
  );
}
