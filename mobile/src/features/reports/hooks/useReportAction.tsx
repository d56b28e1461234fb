import type { ReportTarget } from '@sameroll/contracts/reports';
import Flag from 'lucide-react-native/icons/flag';

import type { MenuAction } from '../../../components/MenuSheet';
import { useSheets } from '../../../components/SheetProvider';
import { ReportSheet } from '../components/ReportSheet';

const TITLE_BY_KIND: Record<ReportTarget['kind'], string> = {
  user: 'Report account',
  post: 'Report post',
  comment: 'Report comment',
  message: 'Report message',
  snap: 'Report snap',
};

/** Returns a function that builds the "Report" entry of a menu. */
export function useReportAction(): (target: ReportTarget) => MenuAction {
  const { showSheet } = useSheets();

  return target => {
    const title = TITLE_BY_KIND[target.kind];
    return {
      title,
      icon: Flag,
      onPress: () =>
        showSheet(closeSheet => (
          <ReportSheet title={title} target={target} onClose={closeSheet} />
        )),
    };
  };
}
