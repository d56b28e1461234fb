import type { BackButton } from '../../mobile/src/device/system';

export class FakeBackButton implements BackButton {
  private handlers: (() => boolean)[] = [];

  subscribe = (handler: () => boolean) => {
    this.handlers = [handler, ...this.handlers];
    return () => {
      this.handlers = this.handlers.filter(other => other !== handler);
    };
  };

  /** Returns whether a handler consumed the press. On a phone, React Navigation receives the others. */
  pressBack(): boolean {
    return this.handlers.some(handler => handler());
  }
}
