import { ChatsScreen } from './ChatsScreen';

/** The chat list outside the tabs, which a lock covers. */
export function ReadOnlyChatsScreen() {
  return <ChatsScreen dismissButton="back" />;
}
