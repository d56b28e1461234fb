import type { Notification } from '@sameroll/contracts/notifications';

import type { AccountStorage } from '../offline/AccountStorage';

const STORAGE_KEY = 'deliveredNotificationIds';
const MAX_ID_COUNT = 200;

/** The notifications that this device has handled. Ids, not a time, since transactions can commit out of time order. */
export class DeliveryLog {
  private constructor(
    private readonly storage: AccountStorage,
    /** Most recently listed first. */
    private ids: string[],
  ) {}

  static async loadLog(storage: AccountStorage): Promise<DeliveryLog> {
    return new DeliveryLog(
      storage,
      (await storage.readValue<string[]>(STORAGE_KEY)) ?? [],
    );
  }

  /** Records notifications, and returns those that were not recorded before. */
  recordNotifications(notifications: Notification[]): Notification[] {
    const newNotifications = notifications.filter(
      ({ id }) => !this.ids.includes(id),
    );
    if (newNotifications.length > 0) {
      const ids = new Set([...notifications.map(({ id }) => id), ...this.ids]);
      this.ids = [...ids].slice(0, MAX_ID_COUNT);
      // After a failed write, these notifications may be shown again at the next start.
      this.storage.writeValue(STORAGE_KEY, this.ids).catch(() => undefined);
    }
    return newNotifications;
  }
}
