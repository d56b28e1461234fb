import {
  MESSAGE_MAX_LENGTH,
  messageTextSchema,
} from '@sameroll/contracts/messages';
import { getTextLength } from '@sameroll/contracts/text';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineError } from '../../../components/InlineError';
import { RoundButton } from '../../../components/RoundButton';
import { ThemedInput } from '../../../components/ThemedInput';
import { CONTROL_HEIGHT } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { useEnqueueMessage } from '../hooks/useEnqueueMessage';
import { useMessageDraft } from '../hooks/useMessageDraft';

const INPUT_MAX_HEIGHT = 112;

interface ThreadComposerProps {
  chatId: string;
  placeholder: string;
  /** Buttons before the field. They give their room to the text while there is any. */
  children: ReactNode;
}

function describeInvalidText(text: string): string {
  return getTextLength(text) > MESSAGE_MAX_LENGTH
    ? `Messages hold up to ${MESSAGE_MAX_LENGTH} characters.`
    : "This message has characters that can't be sent.";
}

export function ThreadComposer({
  chatId,
  placeholder,
  children,
}: ThreadComposerProps) {
  const styles = useStyles(buildStyles);
  const [text, setText] = useMessageDraft(chatId);
  const enqueueing = useEnqueueMessage();
  const validText = messageTextSchema.safeParse(text).data;
  const isInvalid = !validText && text.trim() !== '';

  function sendText() {
    if (validText) {
      enqueueing.mutate(
        { chatId, text: validText },
        { onError: () => setText(text) },
      );
      setText('');
    }
  }

  return (
    <>
      <InlineError text={isInvalid ? describeInvalidText(text) : null} />
      <View style={styles.row}>
        <View style={[styles.row, text !== '' && styles.hidden]}>
          {children}
        </View>
        <ThemedInput
          multiline
          label={placeholder}
          placeholder={placeholder}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <RoundButton
          icon={ArrowUp}
          label="Send"
          variant="primary"
          isDisabled={!validText}
          onPress={sendText}
        />
      </View>
    </>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
    hidden: { display: 'none' },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: CONTROL_HEIGHT.minimum,
      maxHeight: INPUT_MAX_HEIGHT,
      paddingHorizontal: 14,
      paddingTop: 11,
      paddingBottom: 11,
      borderRadius: CONTROL_HEIGHT.minimum / 2,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
  });
