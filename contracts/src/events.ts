/** Events that carry ids only, and reach the recipients' sockets as they were published. */
export type ChangeEvent =
  | { type: 'friends.changed'; payload: Record<string, never> }
  | { type: 'limits.changed'; payload: Record<string, never> }
  | { type: 'post.changed'; payload: { postId: string } }
  | { type: 'album.changed'; payload: { albumId: string } }
  | { type: 'chat.changed'; payload: { chatId: string } }
  | { type: 'instant.opened'; payload: { instantId: string } }
  | { type: 'instant.screenshot'; payload: { instantId: string } };
