import type { ApiClients } from '../api/apiClients';
import { isTransientError } from '../api/RequestError';
import type { NetworkMonitor } from '../device/network';
import type { Unsubscribe } from '../device/subscription';
import { generateId } from '../utils/generateId';
import { ObservableValue } from '../utils/ObservableValue';
import type { AccountStorage } from './AccountStorage';
import type {
  LocalPhoto,
  OperationHandler,
  PendingOperation,
} from './pendingOperation';
import type { PendingPhotoStore } from './PendingPhotoStore';
import { classifyFailure } from './retryPolicy';
import { SerialWorker } from './SerialWorker';

const KEY_PREFIX = 'operations/';

type Worker = SerialWorker<PendingOperation>;

interface QueueOptions {
  storage: AccountStorage;
  photoStore: PendingPhotoStore;
  networkMonitor: NetworkMonitor;
  handlers: OperationHandler[];
  context: ApiClients;
}

/** One account's durable, ordered outbox. An operation leaves it when the server confirms it or the user discards it. */
export class PendingOperationQueue {
  /** Oldest first. */
  readonly operations = new ObservableValue<PendingOperation[]>([]);
  private lastSequenceNumber = 0;
  private isOnline = false;
  private unsubscribeFromNetwork: Unsubscribe | null = null;
  // Each unattended kind has a worker of its own, so that a lock or an upload does not delay it, nor its unlimited retries a post.
  private readonly attendedWorker = this.createWorker();
  private readonly unattendedWorkerByKind: Map<string, Worker>;

  constructor(private readonly options: QueueOptions) {
    this.unattendedWorkerByKind = new Map(
      options.handlers
        .filter(handler => handler.isUnattended)
        .map(handler => [handler.kind, this.createWorker()]),
    );
  }

  async startQueue(): Promise<void> {
    const { storage, photoStore, networkMonitor } = this.options;
    const keys = await storage.listKeys(KEY_PREFIX);
    const storedOperations = await Promise.all(
      keys.map(key => storage.readValue<PendingOperation>(key)),
    );
    this.setOperations(
      storedOperations.filter(operation => operation !== null),
    );
    this.lastSequenceNumber =
      this.operations.getValue().at(-1)?.sequenceNumber ?? 0;
    await photoStore.deleteOtherPhotos(this.listSnapIds());
    this.unsubscribeFromNetwork = networkMonitor.subscribe(isOnline => {
      this.isOnline = isOnline;
      this.resumeSending();
    });
  }

  stopQueue(): void {
    this.unsubscribeFromNetwork?.();
    this.unsubscribeFromNetwork = null;
    this.isOnline = false;
    this.listWorkers().forEach(worker => worker.cancelPause());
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
      void this.getWorker(operation).runTasks();
    }
  }

  async retryOperation(id: string): Promise<void> {
    await this.updateOperation(id, { retryCount: 0, errorCode: null });
    this.resumeSending();
  }

  async removeOperation(id: string): Promise<void> {
    const snapId = this.findOperation(id)?.photo?.snapId;
    await this.options.storage.deleteValue(KEY_PREFIX + id);
    this.setOperations(this.listOtherOperations(id));
    if (snapId && !this.listSnapIds().includes(snapId)) {
      await this.options.photoStore.deletePhoto(snapId);
    }
  }

  async removeSnapOperations(snapId: string): Promise<void> {
    for (const { id, kind, payload, photo } of this.operations.getValue()) {
      const referencedSnapId =
        photo?.snapId ?? this.findHandler(kind)?.getSnapId?.(payload);
      if (referencedSnapId === snapId) {
        await this.removeOperation(id);
      }
    }
  }

  /** Ends a pause early, for example when a parent lifts a limit. */
  resumeSending(): void {
    this.listWorkers().forEach(worker => worker.resumeTasks());
  }

  /** The ids of the snaps whose photo the queue holds. */
  listSnapIds(): string[] {
    return this.operations
      .getValue()
      .flatMap(({ photo }) => photo?.snapId ?? []);
  }

  /** Omits the unattended operations, which the user does not see. */
  countUnsentOperations(): number {
    return this.operations
      .getValue()
      .filter(operation => !this.isUnattended(operation)).length;
  }

  getPhotoPath(snapId: string): string {
    return this.options.photoStore.getPath(snapId);
  }

  private findHandler(kind: string): OperationHandler | undefined {
    return this.options.handlers.find(handler => handler.kind === kind);
  }

  private isUnattended({ kind }: PendingOperation): boolean {
    return this.findHandler(kind)?.isUnattended ?? false;
  }

  private isStopped(): boolean {
    return this.unsubscribeFromNetwork === null;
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

  private createWorker(): Worker {
    const canSend = (operation: PendingOperation) =>
      this.isOnline &&
      operation.errorCode === null &&
      this.getWorker(operation) === worker;
    const worker: Worker = new SerialWorker(
      () => this.operations.getValue().find(canSend),
      operation => this.attemptOperation(operation),
    );
    return worker;
  }

  private getWorker({ kind }: PendingOperation): Worker {
    return this.unattendedWorkerByKind.get(kind) ?? this.attendedWorker;
  }

  private listWorkers(): Worker[] {
    return [this.attendedWorker, ...this.unattendedWorkerByKind.values()];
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
      const sendRequest = async () => {
        // A discard or a sign-out can happen during the upload that precedes this call.
        if (this.isStopped() || !this.findOperation(operation.id)) {
          throw new Error(`Operation ${operation.id} was cancelled`);
        }
        await handler.sendOperation(context, operation);
      };
      await (operation.photo
        ? photoStore.sendWithSnap(operation.photo, sendRequest)
        : sendRequest());
      await this.removeOperation(operation.id);
    } catch (error) {
      await this.handleFailure(operation, error);
    }
  }

  private async handleFailure(
    operation: PendingOperation,
    error: unknown,
  ): Promise<void> {
    const { id, retryCount } = operation;
    const isOnline =
      !isTransientError(error) ||
      (await this.options.networkMonitor.checkConnection());
    if (this.isStopped() || !this.findOperation(id)) {
      return;
    }
    const outcome = classifyFailure(error, {
      retryCount,
      isOnline,
      isUnattended: this.isUnattended(operation),
    });
    switch (outcome.action) {
      case 'drop':
        return this.removeOperation(id);
      case 'fail':
        return this.updateOperation(id, { errorCode: outcome.errorCode });
      case 'pause':
        return this.getWorker(operation).pauseTasks(outcome.delayMs);
      case 'retry':
        this.getWorker(operation).pauseTasks(outcome.delayMs);
        return this.updateOperation(id, { retryCount: retryCount + 1 });
    }
  }
}
