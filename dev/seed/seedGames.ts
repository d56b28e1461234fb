import moment from 'moment';

import { requireSuccess } from '../testing/testClient';
import {
  playMoves,
  requestGuess,
  requestGuessGame,
  requestTicTacToe,
} from '../testing/testGames';
import { requestPoll, requestVote } from '../testing/testPolls';
import { LAKE_CREW_CHAT_ID } from './seedChats';
import type { SeedContext } from './seedContext';

type Users = SeedContext['users'];

/** Only Rosa's guess is missing, so making it reveals the answer. */
async function seedGuessGame({ maya, theo, amara, kenji }: Users) {
  const game = await requireSuccess(requestGuessGame(amara, LAKE_CREW_CHAT_ID));
  await requireSuccess(requestGuess(amara, game.id, theo.id));
  await requireSuccess(requestGuess(theo, game.id, kenji.id));
  await requireSuccess(requestGuess(kenji, game.id, maya.id));
  await requireSuccess(requestGuess(maya, game.id, amara.id));
}

async function seedPoll({ rosa, maya, theo, amara, kenji }: Users) {
  const poll = await requireSuccess(
    requestPoll(theo, LAKE_CREW_CHAT_ID, {
      question: 'Where next Saturday?',
      options: ['Back to the lake', 'Night market', 'Beach day'],
      closesAt: moment().add(3, 'days').hour(20).startOf('hour').format(),
    }),
  );
  for (const voter of [rosa, maya, amara]) {
    await requireSuccess(requestVote(voter, poll.id, 0));
  }
  await requireSuccess(requestVote(kenji, poll.id, 1));
  await requireSuccess(requestVote(theo, poll.id, 2));
}

async function seedTicTacToe({ rosa, kenji }: Users) {
  const game = await requireSuccess(
    requestTicTacToe(kenji, LAKE_CREW_CHAT_ID, rosa.id),
  );
  await playMoves({ game, xPlayer: rosa, oPlayer: kenji }, [4, 0, 2, 6]);
}

const STEPS = [
  { minutesAgo: 85, seedMessage: seedGuessGame },
  { minutesAgo: 24, seedMessage: seedPoll },
  { minutesAgo: 6, seedMessage: seedTicTacToe },
];

export async function seedGames({
  backend,
  users,
}: SeedContext): Promise<void> {
  for (const { minutesAgo, seedMessage } of STEPS) {
    backend.clock.setTime(moment().subtract(minutesAgo, 'minutes').toDate());
    await seedMessage(users);
  }
}
