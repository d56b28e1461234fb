import type {
  PushEvent,
  PushGateway,
} from '../../mobile/src/device/pushGateway';
import { FakePermission } from './FakePermission';
import { ListenerSet } from './ListenerSet';

export class FakePushGateway implements PushGateway {
  readonly permission = new FakePermission();
  /** Every event that was shown, oldest first, repeats included. */
  events: PushEvent[] = [];
  /** The events that are still in the notification center. */
  displayedEvents: PushEvent[] = [];
  readonly changes = new ListenerSet();
  token: string | null = null;
  private readonly tokensByEventId = new Map<string, string | null>();
  private readonly pressListeners = new ListenerSet<string>();
  private pendingPress: PushEvent | null = null;

  register = async (token: string) => {
    this.token = token;
    this.permission.requestAccess();
    this.deliverPendingPress();
  };

  show = async (event: PushEvent) => {
    if (!this.permission.isGranted()) {
      return;
    }
    this.tokensByEventId.set(event.id, this.token);
    this.events = [...this.events, event];
    this.setDisplayedEvents([...this.listOtherDisplayedEvents(event), event]);
  };

  subscribeToPresses = (listener: (data: string) => void) => {
    Promise.resolve().then(() => this.deliverPendingPress());
    return this.pressListeners.subscribe(listener);
  };

  hasPermission = async () => this.permission.isGranted();

  unregister = async () => {
    this.token = null;
    this.setDisplayedEvents([]);
  };

  /** While the app is not running, the press is delivered after its next launch. */
  pressNotification(event: PushEvent): void {
    this.pendingPress = event;
    this.setDisplayedEvents(this.listOtherDisplayedEvents(event));
    this.deliverPendingPress();
  }

  private deliverPendingPress(): void {
    const event = this.pendingPress;
    if (!event || this.token === null || this.pressListeners.size === 0) {
      return;
    }
    this.pendingPress = null;
    if (this.tokensByEventId.get(event.id) === this.token) {
      this.pressListeners.notifyListeners(event.data);
    }
  }

  private listOtherDisplayedEvents(event: PushEvent): PushEvent[] {
    return this.displayedEvents.filter(({ id }) => id !== event.id);
  }

  private setDisplayedEvents(events: PushEvent[]): void {
    this.displayedEvents = events;
    this.changes.notifyListeners();
  }
}
