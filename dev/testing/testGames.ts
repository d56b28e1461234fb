import { randomUUID } from 'node:crypto';

import type { Message, MessageOfKind } from '@sameroll/contracts/messages';

import type { InjectableBackend } from './testBackend';
import { createTestGroup, fetchMessages, setUpGroup } from './testChats';
import { requireSuccess, type TestClient } from './testClient';
import { createTestFamily } from './testParents';
import { requestPoll } from './testPolls';
import { createTestPost } from './testPosts';
import { createFriendship, createTestFriend } from './testUser';

type GameMessage = MessageOfKind<'game'>;

/** The message as viewer sees it now. */
export async function reloadMessage(
  viewer: TestClient,
  { id, chatId }: Message,
): Promise<Message | undefined> {
  const messages = await fetchMessages(viewer, chatId);
  return messages.find(message => message.id === id);
}

export function requestTicTacToe(
  starter: TestClient,
  chatId: string,
  opponentId: string,
) {
  return starter.post<GameMessage>(`/chats/${chatId}/games`, {
    id: randomUUID(),
    type: 'tictactoe',
    opponentId,
  });
}

export function requestMove(
  player: TestClient,
  gameId: string,
  moveIndex: number,
  cellIndex: number,
) {
  return player.post<GameMessage>(`/games/${gameId}/moves`, {
    moveIndex,
    cellIndex,
  });
}

/** Plays cellIndices in turns, from the empty board. */
export async function playMoves(
  {
    game,
    xPlayer,
    oPlayer,
  }: { game: Message; xPlayer: TestClient; oPlayer: TestClient },
  cellIndices: number[],
): Promise<void> {
  for (const [moveIndex, cellIndex] of cellIndices.entries()) {
    const player = moveIndex % 2 === 0 ? xPlayer : oPlayer;
    await requireSuccess(requestMove(player, game.id, moveIndex, cellIndex));
  }
}

/** Rosa (O) has challenged Maya (X), and Theo watches. */
export async function setUpTicTacToe(backend: InjectableBackend) {
  const { owner, member, otherMember, chat } = await setUpGroup(backend);
  const game = await requireSuccess(
    requestTicTacToe(owner, chat.id, member.id),
  );
  return {
    oPlayer: owner,
    xPlayer: member,
    spectator: otherMember,
    chat,
    game,
  };
}

export function requestGuessGame(
  starter: TestClient,
  chatId: string,
  id = randomUUID(),
) {
  return starter.post<GameMessage>(`/chats/${chatId}/games`, {
    id,
    type: 'guess',
  });
}

export function requestGuess(
  player: TestClient,
  gameId: string,
  guessedUserId: string,
) {
  return player.put<GameMessage>(`/games/${gameId}/guess`, { guessedUserId });
}

/** Rosa's group with Maya and Theo, in which everyone is a friend of everyone. */
export async function setUpGroupOfFriends(backend: InjectableBackend) {
  const group = await setUpGroup(backend);
  await createFriendship(group.member, group.otherMember);
  return group;
}

/** Rosa has started guess the snap. The random draw is replaced by Maya's post; Theo has the other one. */
export async function setUpGuessGame(backend: InjectableBackend) {
  const {
    owner: starter,
    member: author,
    otherMember: guesser,
    chat,
  } = await setUpGroupOfFriends(backend);
  const post = await createTestPost(author);
  const otherPost = await createTestPost(guesser);
  const game = await requireSuccess(requestGuessGame(starter, chat.id));
  await replaceDrawnPost(backend, game.id, post.id);
  return { starter, author, guesser, chat, game, post, otherPost };
}

export async function replaceDrawnPost(
  { db }: InjectableBackend,
  gameId: string,
  postId: string,
): Promise<void> {
  await db('guess_games').where({ id: gameId }).update({ post_id: postId });
}

/** A linked teen whose friend has started a poll and both games in their group. */
export async function setUpTeenGames(backend: InjectableBackend) {
  const family = await createTestFamily(backend);
  const { teen } = family;
  const friend = await createTestFriend(backend, teen, { displayName: 'Rosa' });
  const chat = await createTestGroup(friend, [teen]);
  await createTestPost(teen);
  await createTestPost(friend);
  return {
    family,
    teen,
    friend,
    chat,
    poll: await requireSuccess(requestPoll(friend, chat.id)),
    ticTacToe: await requireSuccess(requestTicTacToe(friend, chat.id, teen.id)),
    guessGame: await requireSuccess(requestGuessGame(friend, chat.id)),
  };
}
