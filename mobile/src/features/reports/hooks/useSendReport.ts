import type { CreateReportInput } from '@sameroll/contracts/reports';
import { useMutation } from '@tanstack/react-query';

import { sendReport } from '../../../api/reports';
import { useShowToast } from '../../../components/ToastProvider';
import { useAccount } from '../../../context/AccountContext';

export function useSendReport() {
  const { http } = useAccount();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (input: CreateReportInput) => sendReport(http, input),
    onSuccess: () => showToast('Report sent. Thank you for telling us.'),
  });
}
