import type { CreateGameInput, Move } from '@sameroll/contracts/games';
import type { MessageOfKind } from '@sameroll/contracts/messages';

import type { HttpClient } from './httpClient';

export type GameMessage = MessageOfKind<'game'>;

export function getGameImagePath(gameId: string): string {
  return `/games/${gameId}/image`;
}

export async function startGame(
  http: HttpClient,
  chatId: string,
  input: CreateGameInput,
): Promise<GameMessage> {
  return (await http.post<GameMessage>(`/chats/${chatId}/games`, input)).data;
}

export async function playMove(
  http: HttpClient,
  gameId: string,
  move: Move,
): Promise<GameMessage> {
  return (await http.post<GameMessage>(`/games/${gameId}/moves`, move)).data;
}

export async function resignGame(
  http: HttpClient,
  gameId: string,
): Promise<GameMessage> {
  return (await http.post<GameMessage>(`/games/${gameId}/resign`, {})).data;
}

export async function submitGuess(
  http: HttpClient,
  gameId: string,
  guessedUserId: string,
): Promise<GameMessage> {
  const url = `/games/${gameId}/guess`;
  return (await http.put<GameMessage>(url, { guessedUserId })).data;
}

export async function revealGame(
  http: HttpClient,
  gameId: string,
): Promise<GameMessage> {
  return (await http.post<GameMessage>(`/games/${gameId}/reveal`, {})).data;
}
