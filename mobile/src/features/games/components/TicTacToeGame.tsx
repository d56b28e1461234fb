import type { Move, TicTacToeState } from '@sameroll/contracts/games';
import {
  applyMove,
  getMarkOfMove,
  getTurnMark,
  MARKS,
} from '@sameroll/contracts/ticTacToe';
import { StyleSheet, View } from 'react-native';

import { type GameMessage, playMove, resignGame } from '../../../api/games';
import { ThemedText } from '../../../components/ThemedText';
import { useAccount } from '../../../context/AccountContext';
import { SPACING } from '../../../theme/metrics';
import { getMemberName } from '../../../utils/formatNames';
import { useIsLocked } from '../../limits/hooks/useIsLocked';
import { MessageCardFooter } from '../../messages/components/MessageCardFooter';
import { useMessageMutation } from '../../messages/hooks/useMessageMutation';
import { useChangeAnnouncement } from '../hooks/useChangeAnnouncement';
import { describeLastAction, describeStatus } from '../lib/ticTacToeText';
import { MarkIcon } from './MarkIcon';
import { TicTacToeBoard } from './TicTacToeBoard';

interface TicTacToeGameProps {
  message: GameMessage;
  confirmedState: TicTacToeState;
}

/** Changes nothing when state already holds the move, which the socket can deliver before the response. */
function predictState(
  state: TicTacToeState,
  { moveIndex, cellIndex }: Move,
): TicTacToeState {
  return { ...state, ...applyMove(state, getMarkOfMove(moveIndex), cellIndex) };
}

export function TicTacToeGame({ message, confirmedState }: TicTacToeGameProps) {
  const { userId } = useAccount();
  const isLocked = useIsLocked();
  const move = useMessageMutation(message, playMove);
  const resignation = useMessageMutation(message, resignGame);
  const state = move.isPending
    ? predictState(confirmedState, move.variables)
    : confirmedState;
  const ownMark = MARKS.find(mark => state.players[mark]?.id === userId);
  const isOwnTurn = getTurnMark(state) === ownMark;
  const status = describeStatus(state, userId);
  const lastAction = describeLastAction(state, userId);
  useChangeAnnouncement(`${lastAction}. ${status}`);

  return (
    <>
      <View style={styles.header}>
        <ThemedText
          variant="strong"
          color={isOwnTurn || state.winnerMark === ownMark ? 'primary' : 'text'}
          align="left"
          style={styles.status}
        >
          {status}
        </ThemedText>
        <View style={styles.legend}>
          {MARKS.map(mark => {
            const name = getMemberName(state.players[mark], userId);
            return (
              <View
                key={mark}
                accessible
                aria-label={`${mark.toUpperCase()}: ${name}`}
                style={styles.player}
              >
                <MarkIcon mark={mark} size={12} />
                <ThemedText
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={1}
                  style={styles.playerName}
                >
                  {name}
                </ThemedText>
              </View>
            );
          })}
        </View>
      </View>
      <TicTacToeBoard
        moves={state.moves}
        canMove={isOwnTurn && !isLocked}
        onMove={cellIndex =>
          move.mutate({ moveIndex: state.moves.length, cellIndex })
        }
      />
      <MessageCardFooter
        text={lastAction}
        endAction={{
          title: 'Resign',
          isAvailable: ownMark !== undefined && !state.outcome,
          isPending: resignation.isPending,
          confirmation: {
            title: 'Resign this game?',
            description: 'Your opponent wins.',
            confirmTitle: 'Resign game',
            cancelTitle: 'Keep playing',
            onConfirm: () => resignation.mutate(),
          },
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  status: { flexGrow: 1, flexShrink: 1 },
  legend: { flexShrink: 1, flexDirection: 'row', gap: SPACING.md },
  player: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  playerName: { flexShrink: 1 },
});
