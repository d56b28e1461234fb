import Download from 'lucide-react-native/icons/download';

import { OptionRow } from '../../../components/OptionRow';
import { useDataExport } from '../hooks/useDataExport';

export function DataExportRow() {
  const dataExport = useDataExport();
  return (
    <OptionRow
      icon={Download}
      title="Download my data"
      subtitle={
        dataExport.isPending
          ? 'Downloading… Keep Sameroll open.'
          : 'Your photos and all you wrote, in one ZIP file'
      }
      isDisabled={dataExport.isPending}
      onPress={() => dataExport.mutate()}
    />
  );
}
