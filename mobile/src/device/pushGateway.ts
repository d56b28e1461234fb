import type { Unsubscribe } from './subscription';

export interface PushEvent {
  id: string;
  channel: 'messages' | 'activity';
  title: string;
  body: string;
  /** Returned unchanged to press listeners. */
  data: string;
}

export interface PushGateway {
  /** Requests permission, creates the channels, and tags later notifications with token, a random id of this sign-in. */
  register(token: string): Promise<void>;
  show(event: PushEvent): Promise<void>;
  /** Reports presses, the one that launched the app included, on notifications tagged with the registered token. */
  subscribeToPresses(listener: (data: string) => void): Unsubscribe;
  hasPermission(): Promise<boolean>;
  /** Forgets the token and removes the displayed notifications. */
  unregister(): Promise<void>;
}
