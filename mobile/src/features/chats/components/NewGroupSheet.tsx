import { GROUP_MAX_MEMBER_COUNT } from '@sameroll/contracts/chats';
import { useState } from 'react';

import { createChat } from '../../../api/chats';
import { ERROR_TEXT_BY_CODE } from '../../../api/errorText';
import { generateId } from '../../../utils/generateId';
import { FriendPickerSheet } from '../../friends/components/FriendPickerSheet';
import { useChatMutation } from '../hooks/useChatMutation';
import { GroupNameSheet } from './GroupNameSheet';

interface NewGroupSheetProps {
  /** The caller closes the sheet. */
  onCreated: (chatId: string) => void;
  onClose: () => void;
}

/** Asks for the members, then for the name. Closing the second step returns to the first. */
export function NewGroupSheet({ onCreated, onClose }: NewGroupSheetProps) {
  // One id for every attempt, so that a retry after a lost response creates no second group.
  const [id] = useState(generateId);
  const [step, setStep] = useState<'members' | 'name'>('members');
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const [draftName, setDraftName] = useState('');
  const creation = useChatMutation(createChat, { suppressesErrorToast: true });
  const isTooLarge = memberIds.length + 1 > GROUP_MAX_MEMBER_COUNT;

  if (step === 'members' || isTooLarge) {
    return (
      <FriendPickerSheet
        title="New group"
        confirmTitle="Next"
        initialIds={memberIds}
        errorText={isTooLarge ? ERROR_TEXT_BY_CODE.group_full : null}
        onConfirm={friendIds => {
          setMemberIds(friendIds);
          setStep('name');
        }}
        onClose={onClose}
      />
    );
  }

  return (
    <GroupNameSheet
      title="Name your group"
      confirmTitle="Create group"
      initialName={draftName}
      mutation={creation}
      onConfirm={name =>
        creation.mutate(
          { id, kind: 'group', memberIds, name },
          { onSuccess: () => onCreated(id) },
        )
      }
      onClose={typedName => {
        creation.reset();
        setDraftName(typedName);
        setStep('members');
      }}
    />
  );
}
