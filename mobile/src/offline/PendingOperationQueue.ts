import { isTransientError } from '../api/RequestError';
import type { NetworkMonitor } from '../device/network';
import type { Unsubscribe } from '../device/subscription';
import { generateId } from '../utils/generateId';
import { ObservableValue } from '../utils/ObservableValue';
import type { AccountStorage } from './AccountStorage';
import type {
  LocalPhoto,
  OperationContext,
  OperationHandler,
  PendingOperation,
} from './pendingOperation';
import type { PendingPhotoStore } from './PendingPhotoStore';
import { classifyFailure } from './retryPolicy';

const KEY_PREFIX = 'operations/';

interface QueueOptions {
  storage: AccountStorage;
  photoStore: PendingPhotoStore;
  networkMonitor: NetworkMonitor;
  handlers: OperationHandler[];
  context: OperationContext;
}

/** One account's durable, ordered outbox. An operation leaves it when the server confirms it or the user discards it. */
export class PendingOperationQueue {
  /** Oldest first. */
  readonly operations = new ObservableValue<PendingOperation[]>([]);
  private lastSequenceNumber = 0;
  private isOnline = false;
  private isSending = false;
  private pauseTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribeFromNetwork: Unsubscribe | null = null;

  constructor(private readonly options: QueueOptions) {}

  async startQueue(): Promise<void> {
    const { storage, networkMonitor } = this.options;
    const keys = await storage.listKeys(KEY_PREFIX);
    const storedOperations = await Promise.all(
      keys.map(key => storage.readValue<PendingOperation>(key)),
    );
    this.setOperations(
      storedOperations.filter(operation => operation !== null),
    );
    this.lastSequenceNumber =
      this.operations.getValue().at(-1)?.sequenceNumber ?? 0;
    this.unsubscribeFromNetwork = networkMonitor.subscribe(isOnline => {
      this.isOnline = isOnline;
      this.resumeSending();
    });
  }

  stopQueue(): void {
    this.unsubscribeFromNetwork?.();
    this.unsubscribeFromNetwork = null;
    this.isOnline = false;
    clearTimeout(this.pauseTimer);
  }

  /** Resolves once the operation and its photo are stored. An id that is already queued is ignored. */
  async enqueueOperation<Payload>(
    handler: OperationHandler<Payload>,
    {
      id = generateId(),
      payload,
      photo,
    }: { id?: string; payload: Payload; photo?: LocalPhoto | null },
  ): Promise<void> {
    this.lastSequenceNumber += 1;
    const operation: PendingOperation<Payload> = {
      id,
      kind: handler.kind,
      payload,
      createdAt: new Date().toISOString(),
      sequenceNumber: this.lastSequenceNumber,
      retryCount: 0,
      errorCode: null,
      photo: photo ? await this.options.photoStore.addPhoto(photo) : null,
    };
    if (!this.findOperation(id)) {
      await this.options.storage.writeValue(KEY_PREFIX + id, operation);
      this.setOperations([...this.listOtherOperations(id), operation]);
      void this.sendOperations();
    }
  }

  async retryOperation(id: string): Promise<void> {
    await this.updateOperation(id, { retryCount: 0, errorCode: null });
    this.resumeSending();
  }

  async removeOperation(id: string): Promise<void> {
    const snapId = this.findOperation(id)?.photo?.snapId;
    await this.options.storage.deleteValue(KEY_PREFIX + id);
    const remainingOperations = this.listOtherOperations(id);
    this.setOperations(remainingOperations);
    if (
      snapId &&
      !remainingOperations.some(({ photo }) => photo?.snapId === snapId)
    ) {
      await this.options.photoStore.deletePhoto(snapId);
    }
  }

  /** Ends a pause early, for example when a parent lifts a limit. */
  resumeSending(): void {
    clearTimeout(this.pauseTimer);
    this.pauseTimer = undefined;
    void this.sendOperations();
  }

  getPhotoPath(snapId: string): string {
    return this.options.photoStore.getPath(snapId);
  }

  private findHandler(kind: string): OperationHandler | undefined {
    return this.options.handlers.find(handler => handler.kind === kind);
  }

  private findOperation(id: string): PendingOperation | undefined {
    return this.operations.getValue().find(operation => operation.id === id);
  }

  private listOtherOperations(id: string): PendingOperation[] {
    return this.operations.getValue().filter(operation => operation.id !== id);
  }

  private setOperations(operations: PendingOperation[]): void {
    this.operations.setValue(
      operations.sort(
        (first, second) => first.sequenceNumber - second.sequenceNumber,
      ),
    );
  }

  private async updateOperation(
    id: string,
    changes: Partial<PendingOperation>,
  ): Promise<void> {
    const operation = this.findOperation(id);
    if (operation) {
      const updatedOperation = { ...operation, ...changes };
      this.setOperations([...this.listOtherOperations(id), updatedOperation]);
      // If the write fails, the earlier record remains and only the retry state is forgotten.
      await this.options.storage
        .writeValue(KEY_PREFIX + id, updatedOperation)
        .catch(() => undefined);
    }
  }

  private findNextOperation(): PendingOperation | undefined {
    const canSend = this.isOnline && this.pauseTimer === undefined;
    return canSend
      ? this.operations
          .getValue()
          .find(operation => operation.errorCode === null)
      : undefined;
  }

  private async sendOperations(): Promise<void> {
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    try {
      for (
        let operation = this.findNextOperation();
        operation;
        operation = this.findNextOperation()
      ) {
        await this.attemptOperation(operation);
      }
    } finally {
      this.isSending = false;
    }
  }

  private async attemptOperation(operation: PendingOperation): Promise<void> {
    const { context, photoStore } = this.options;
    try {
      const handler = this.findHandler(operation.kind);
      if (!handler) {
        throw new Error(
          `No handler is registered for operation kind ${operation.kind}`,
        );
      }
      const sendRequest = () => handler.sendOperation(context, operation);
      await (operation.photo
        ? photoStore.sendWithSnap(operation.photo, sendRequest)
        : sendRequest());
      await this.removeOperation(operation.id);
    } catch (error) {
      await this.handleFailure(operation, error);
    }
  }

  private async handleFailure(
    { id, kind, retryCount }: PendingOperation,
    error: unknown,
  ): Promise<void> {
    const isOnline =
      !isTransientError(error) ||
      (await this.options.networkMonitor.checkConnection());
    if (!this.unsubscribeFromNetwork) {
      return;
    }
    const isUnattended = this.findHandler(kind)?.isUnattended ?? false;
    const outcome = classifyFailure(error, {
      retryCount,
      isOnline,
      isUnattended,
    });
    switch (outcome.action) {
      case 'drop':
        return this.removeOperation(id);
      case 'fail':
        return this.updateOperation(id, { errorCode: outcome.errorCode });
      case 'pause':
        return this.pauseSending(outcome.delayMs);
      case 'retry':
        this.pauseSending(outcome.delayMs);
        return this.updateOperation(id, { retryCount: retryCount + 1 });
    }
  }

  private pauseSending(delayMs: number): void {
    this.pauseTimer = setTimeout(() => this.resumeSending(), delayMs);
  }
}
