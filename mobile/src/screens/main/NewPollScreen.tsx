import { zodResolver } from '@hookform/resolvers/zod';
import type { PollContent } from '@sameroll/contracts/polls';
import moment from 'moment';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorText } from '../../api/errorText';
import { createPoll } from '../../api/polls';
import { InlineError } from '../../components/InlineError';
import { PillButton } from '../../components/PillButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { TitleBar } from '../../components/TitleBar';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useCreateMessage } from '../../features/messages/hooks/useCreateMessage';
import { PollDurationPicker } from '../../features/polls/components/PollDurationPicker';
import { PollFields } from '../../features/polls/components/PollFields';
import { pollFormSchema } from '../../features/polls/lib/pollForm';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { generateId } from '../../utils/generateId';

export function NewPollScreen({ navigation, route }: ScreenProps<'NewPoll'>) {
  // One id for every attempt, so that a retry after a lost response creates no second poll.
  const [id] = useState(generateId);
  const [durationHours, setDurationHours] = useState<number | null>(null);
  const creation = useCreateMessage(route.params.chatId, createPoll);
  const form = useForm({
    resolver: zodResolver(pollFormSchema),
    defaultValues: { question: '', options: [{ text: '' }, { text: '' }] },
  });

  useDiscardConfirmation(
    form.formState.isDirty && !creation.isSuccess,
    'Discard this poll?',
  );

  // An effect, so that the confirmation above is off before the screen closes.
  useEffect(() => {
    if (creation.isSuccess) {
      navigation.goBack();
    }
  }, [creation.isSuccess, navigation]);

  function sendPoll(content: PollContent) {
    const closesAt = durationHours
      ? moment().add(durationHours, 'hours').toISOString()
      : null;
    creation.mutate({ ...content, id, closesAt });
  }

  return (
    <ScreenFrame
      header={
        <TitleBar variant="centered" dismissButton="back" title="New poll" />
      }
      footer={
        <>
          <InlineError text={creation.error && getErrorText(creation.error)} />
          <PillButton
            title="Send poll"
            isBusy={creation.isPending}
            onPress={form.handleSubmit(sendPoll)}
          />
        </>
      }
    >
      <ScrollBody>
        <PollFields form={form} />
        <PollDurationPicker
          durationHours={durationHours}
          onChange={setDurationHours}
        />
      </ScrollBody>
    </ScreenFrame>
  );
}
