import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';

import { deleteAccount } from '../../api/account';
import { PillButton } from '../../components/PillButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { useSheets } from '../../components/SheetProvider';
import { TitleBar } from '../../components/TitleBar';
import { useProfile } from '../../features/profile/hooks/useProfile';
import { DataExportRow } from '../../features/settings/components/DataExportRow';
import {
  NoticeCard,
  type NoticeParagraph,
} from '../../features/settings/components/NoticeCard';
import { SettingsSection } from '../../features/settings/components/SettingsSection';
import { useSignOutAfter } from '../../features/settings/hooks/useSignOutAfter';

const CONSEQUENCES: NoticeParagraph[] = [
  {
    icon: EyeOff,
    title: 'You disappear at once',
    text: "Nobody can see you or your posts, and you're signed out everywhere.",
  },
  {
    icon: Trash2,
    title: 'Your data is erased',
    text: 'Photos, posts, comments, messages, workouts and streaks are gone within 30 days.',
  },
  {
    icon: Users,
    title: 'Albums and groups carry on',
    text: 'Those you started pass to whoever has been in them longest, without your snaps.',
  },
];

export function DeleteAccountScreen() {
  const { showConfirmation } = useSheets();
  const { username } = useProfile();
  const deletion = useSignOutAfter(deleteAccount);

  function confirmDeletion() {
    showConfirmation({
      title: `Delete @${username}?`,
      description: "You can't undo this, and we can't get your photos back.",
      confirmTitle: 'Delete for good',
      onConfirm: () => deletion.mutate(),
    });
  }

  return (
    <ScreenFrame
      header={<TitleBar dismissButton="back" title="Delete account" />}
      footer={
        <PillButton
          variant="danger"
          title="Delete my account"
          isBusy={deletion.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <ScrollBody>
        <NoticeCard paragraphs={CONSEQUENCES} />
        <SettingsSection title="Before you go">
          <DataExportRow />
        </SettingsSection>
      </ScrollBody>
    </ScreenFrame>
  );
}
