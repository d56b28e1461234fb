import UserMinus from 'lucide-react-native/icons/user-minus';

import { OptionRow } from '../../../components/OptionRow';
import { useSheets } from '../../../components/SheetProvider';
import { formatCount } from '../../../utils/formatCount';

interface HiddenMembersRowProps {
  memberCount: number;
  /** Shown in the confirmation. */
  consequence: string;
  onRemove: () => void;
}

/** Lets the owner of an album or a group remove the members that its list omits. */
export function HiddenMembersRow({
  memberCount,
  consequence,
  onRemove,
}: HiddenMembersRowProps) {
  const { showConfirmation } = useSheets();
  const title = `Remove ${formatCount(memberCount, 'hidden member')}`;

  return memberCount === 0 ? null : (
    <OptionRow
      title={title}
      subtitle="Blocked or unavailable accounts"
      icon={UserMinus}
      isDestructive
      onPress={() =>
        showConfirmation({
          title: `${title}?`,
          description: consequence,
          confirmTitle: 'Remove',
          onConfirm: onRemove,
        })
      }
    />
  );
}
