import { zodResolver } from '@hookform/resolvers/zod';
import {
  createReportSchema,
  REPORT_DETAILS_MAX_LENGTH,
  type ReportReason,
  reportReasonSchema,
  type ReportTarget,
} from '@sameroll/contracts/reports';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { FormInput } from '../../../components/FormInput';
import { ModalSheet } from '../../../components/ModalSheet';
import { OptionRow } from '../../../components/OptionRow';
import { PillButton } from '../../../components/PillButton';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';
import { generateId } from '../../../utils/generateId';
import { useSendReport } from '../hooks/useSendReport';

const TITLE_BY_REASON: Record<ReportReason, string> = {
  harassment: 'Bullying or hate',
  sexual_content: 'Nudity or sexual content',
  violence: 'Violence or self-harm',
  child_safety: 'A child is at risk',
  spam: 'Spam or a fake account',
  other: 'Something else',
};

const formSchema = createReportSchema
  .pick({ reason: true, details: true })
  .required();

interface ReportSheetProps {
  title: string;
  target: ReportTarget;
  onClose: () => void;
}

export function ReportSheet({ title, target, onClose }: ReportSheetProps) {
  const [id] = useState(generateId);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const reportMutation = useSendReport();
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { details: '' },
  });
  const reasonField = useController({ control, name: 'reason' }).field;

  const submitForm = handleSubmit(values =>
    reportMutation.mutate({ ...values, id, target }, { onSuccess: onClose }),
  );

  function handleClose() {
    if (getValues('details').trim()) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmationSheet
        title="Discard this report?"
        description="It hasn't been sent."
        confirmTitle="Discard"
        cancelTitle="Keep editing"
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }

  return (
    <ModalSheet title={title} onClose={handleClose}>
      <ThemedText color="textSecondary" style={styles.note}>
        A moderator will see what you report. Nobody else is told it was you.
      </ThemedText>
      <View role="radiogroup" aria-label="Reason">
        {reportReasonSchema.options.map(reason => (
          <OptionRow
            key={reason}
            role="radio"
            title={TITLE_BY_REASON[reason]}
            isChecked={reasonField.value === reason}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </View>
      <FormInput
        multiline
        control={control}
        name="details"
        label="Anything to add?"
        placeholder="Optional"
        invalidText={`Use up to ${REPORT_DETAILS_MAX_LENGTH} characters.`}
        style={styles.details}
      />
      <PillButton
        title="Send report"
        isDisabled={!reasonField.value}
        isBusy={reportMutation.isPending}
        onPress={submitForm}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs },
  details: { maxHeight: 112 },
});
