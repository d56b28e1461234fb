import type { ApiClients } from '../api/apiClients';
import type { RequestErrorCode } from '../api/RequestError';

/** A developed photo that the server does not have yet. */
export interface PhotoDetails {
  snapId: string;
  width: number;
  height: number;
  /** With the UTC offset of the capture. */
  takenAt: string;
  captionSuggestions: string[];
}

export interface LocalPhoto extends PhotoDetails {
  path: string;
}

/** Stored on the device: see FORMAT_VERSION in AccountStorage before changing it or a payload. */
export interface PendingOperation<Payload = unknown> {
  /** Also the id of the resource that the operation creates. */
  id: string;
  kind: string;
  payload: Payload;
  /** The queue uploads it and creates its snap before the handler runs. */
  photo: PhotoDetails | null;
  createdAt: string;
  sequenceNumber: number;
  retryCount: number;
  /** Set when the operation waits for the user to retry or discard it. */
  errorCode: RequestErrorCode | null;
}

export interface OperationHandler<Payload = unknown> {
  kind: string;
  /** For an operation that no screen shows: it waits for no other kind, is retried without limit, and is dropped if the server refuses it. */
  isUnattended?: boolean;
  /** Sends an idempotent request and puts its result in the query cache. */
  sendOperation(
    context: ApiClients,
    operation: PendingOperation<Payload>,
  ): Promise<void>;
  /** Takes back from other users what sendOperation may have stored without its response arriving. */
  revertOperation?(
    context: ApiClients,
    operation: PendingOperation<Payload>,
  ): Promise<unknown>;
  /** The id of the snap that the payload refers to. */
  getSnapId?(payload: Payload): string | undefined;
}

/** The id of the operation that reverts the discarded one with operationId. */
export function getReversalId(operationId: string): string {
  return `reversal-${operationId}`;
}
