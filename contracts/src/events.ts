import type { Message } from './messages';

/** Events that carry ids only, and reach the recipients' sockets as they were published. */
export type ChangeEvent =
  | { type: 'friends.changed'; payload: Record<string, never> }
  | { type: 'friendRequests.changed'; payload: Record<string, never> }
  | { type: 'bestFriends.changed'; payload: Record<string, never> }
  | { type: 'limits.changed'; payload: Record<string, never> }
  | { type: 'streaks.changed'; payload: Record<string, never> }
  | { type: 'post.changed'; payload: { postId: string } }
  | { type: 'album.changed'; payload: { albumId: string } }
  | { type: 'chat.changed'; payload: { chatId: string } }
  | { type: 'chat.read'; payload: { chatId: string; sequenceNumber: number } }
  | { type: 'instant.opened'; payload: { instantId: string } }
  | { type: 'instant.screenshot'; payload: { instantId: string } };

/** The server sends a heartbeat this often, since React Native does not report protocol pings. */
export const HEARTBEAT_INTERVAL_MS = 25_000;

/** Everything that the server sends over the socket. */
export type SocketEvent =
  | ChangeEvent
  | { type: 'message.changed'; payload: { message: Message } }
  | { type: 'notification.created'; payload: Record<string, never> }
  | { type: 'heartbeat'; payload: Record<string, never> };

export const SOCKET_CLOSE_CODES = {
  /** Events may have been missed. The client reconnects and catches up. */
  eventsInterrupted: 1013,
  sessionRevoked: 4401,
  tooManyConnections: 4429,
};
