import type { Chat } from '@sameroll/contracts/chats';
import { useState } from 'react';
import { View } from 'react-native';

import { OptionRow } from '../../../components/OptionRow';
import { UserAvatar } from '../../../components/UserAvatar';
import { useAccount } from '../../../context/AccountContext';
import { listOtherMembers } from '../../chats/lib/chatNames';
import { GAME_TYPES } from '../lib/gameTypes';
import { NewGameSheet } from './NewGameSheet';

export function NewTicTacToeSheet({
  chat,
  onClose,
}: {
  chat: Chat;
  onClose: () => void;
}) {
  const members = listOtherMembers(chat, useAccount().userId);
  const [opponent, setOpponent] = useState(
    members.length === 1 ? members[0] : undefined,
  );

  return (
    <NewGameSheet
      chatId={chat.id}
      title={GAME_TYPES.tictactoe.title}
      description={
        members.length > 0
          ? 'Pick your opponent. They go first.'
          : 'Add a friend to this group to play.'
      }
      buildInput={
        opponent && (id => ({ id, type: 'tictactoe', opponentId: opponent.id }))
      }
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Opponent">
        {members.map(member => (
          <OptionRow
            key={member.id}
            role="radio"
            title={member.displayName}
            leading={<UserAvatar user={member} size={36} />}
            isChecked={member.id === opponent?.id}
            onPress={() => setOpponent(member)}
          />
        ))}
      </View>
    </NewGameSheet>
  );
}
