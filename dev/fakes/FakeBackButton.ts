import type { BackButton } from '../../mobile/src/device/system';

export class FakeBackButton implements BackButton {
  private handlers: (() => boolean)[] = [];

  subscribe = (handler: () => boolean) => {
    this.handlers = [handler, ...this.handlers];
    return () => {
      this.handlers = this.handlers.filter(other => other !== handler);
    };
  };

  /** Returns whether a handler consumed the press. */
  pressBack(): boolean {
    return this.handlers.some(handler => handler());
  }
}
