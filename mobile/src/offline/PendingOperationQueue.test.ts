import { FakeFileStore } from '../../../dev/fakes/FakeFileStore';
import { FakeKeyValueStore } from '../../../dev/fakes/FakeKeyValueStore';
import { FakeNetworkMonitor } from '../../../dev/fakes/FakeNetworkMonitor';
import { RequestError } from '../api/RequestError';
import { AccountStorage } from './AccountStorage';
import { PendingOperationQueue } from './PendingOperationQueue';

const SERVER_ERROR = new RequestError('internal_error', 'failed');
const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createOneHourLockError() {
  const unlockAt = new Date(Date.now() + 60 * MINUTE_MS).toISOString();
  return new RequestError('quiet_hours_active', 'locked', { unlockAt });
}

function createDevice() {
  return {
    fileStore: new FakeFileStore(),
    keyValueStore: new FakeKeyValueStore(),
    networkMonitor: new FakeNetworkMonitor(),
  };
}

async function startTestQueue(device = createDevice()) {
  const sendPayload = jest.fn();
  const handler = {
    kind: 'test',
    sendOperation: async (_context, { payload }) => sendPayload(payload),
  };
  const unattendedHandler = { ...handler, kind: 'report', isUnattended: true };
  const reversalHandler = { ...unattendedHandler, kind: 'reversal' };
  const uploadPhoto = jest.fn();
  const queue = new PendingOperationQueue({
    storage: new AccountStorage(device, 'user'),
    networkMonitor: device.networkMonitor,
    handlers: [handler, unattendedHandler, reversalHandler],
    photoStore: {
      addPhoto: photo => photo,
      deletePhoto: jest.fn(),
      deleteOtherPhotos: jest.fn(),
      async sendWithSnap(_photo, sendRequest) {
        await uploadPhoto();
        await sendRequest();
      },
    },
  });
  await queue.startQueue();
  return {
    queue,
    device,
    sendPayload,
    uploadPhoto,
    enqueuePhoto: id =>
      queue.enqueueOperation(handler, {
        id,
        payload: id,
        photo: { snapId: id },
      }),
    enqueueUnattended: payload =>
      queue.enqueueOperation(unattendedHandler, { id: payload, payload }),
    enqueueReversal: payload =>
      queue.enqueueOperation(reversalHandler, { id: payload, payload }),
    enqueuePayload: payload =>
      queue.enqueueOperation(handler, { id: payload, payload }),
    listSentPayloads: () => sendPayload.mock.calls.flat(),
  };
}

test('keeps the order while an operation is being retried', async () => {
  const { sendPayload, enqueuePayload, listSentPayloads } =
    await startTestQueue();
  sendPayload.mockRejectedValueOnce(SERVER_ERROR);

  await enqueuePayload('first');
  await enqueuePayload('second');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listSentPayloads()).toEqual(['first', 'first', 'second']);
});

test('fails an operation after 3 retries', async () => {
  const { queue, sendPayload, enqueuePayload } = await startTestQueue();
  sendPayload.mockRejectedValue(SERVER_ERROR);

  await enqueuePayload('first');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(sendPayload).toHaveBeenCalledTimes(4);
  expect(queue.operations.getValue()).toMatchObject([
    { errorCode: 'internal_error' },
  ]);
});

test('keeps retrying an unattended operation', async () => {
  const { queue, sendPayload, enqueueUnattended } = await startTestQueue();
  sendPayload.mockRejectedValue(SERVER_ERROR);

  await enqueueUnattended('report');
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(queue.operations.getValue()).toMatchObject([{ errorCode: null }]);
});

test('sends an unattended operation while a lock holds an earlier one', async () => {
  const { sendPayload, enqueuePayload, enqueueUnattended, listSentPayloads } =
    await startTestQueue();
  sendPayload.mockRejectedValueOnce(createOneHourLockError());
  await enqueuePayload('post');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  await enqueueUnattended('report');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listSentPayloads()).toEqual(['post', 'report']);
});

test('sends later operations while an unattended one keeps failing', async () => {
  const { sendPayload, enqueuePayload, enqueueUnattended, listSentPayloads } =
    await startTestQueue();
  sendPayload.mockRejectedValue(SERVER_ERROR);

  await enqueueUnattended('report');
  await enqueuePayload('post');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listSentPayloads()).toContain('post');
});

test.each([
  ['it is removed', queue => queue.removeOperation('photo')],
  ['the queue stops', queue => queue.stopQueue()],
])(
  'does not send an operation when %s during its upload',
  async (_cause, cancelOperation) => {
    const { queue, uploadPhoto, enqueuePhoto, listSentPayloads } =
      await startTestQueue();
    uploadPhoto.mockImplementation(() => cancelOperation(queue));

    await enqueuePhoto('photo');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(uploadPhoto).toHaveBeenCalledTimes(1);
    expect(listSentPayloads()).toEqual([]);
  },
);

test('skips an operation that the server refused', async () => {
  const { queue, sendPayload, enqueuePayload } = await startTestQueue();
  sendPayload.mockRejectedValueOnce(new RequestError('not_found', 'missing'));

  await enqueuePayload('first');
  await enqueuePayload('second');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(queue.operations.getValue()).toMatchObject([
    { id: 'first', errorCode: 'not_found' },
  ]);
});

test('removes an operation whose result was already deleted', async () => {
  const { queue, sendPayload, enqueuePayload } = await startTestQueue();
  sendPayload.mockRejectedValue(new RequestError('content_deleted', 'deleted'));

  await enqueuePayload('first');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(queue.operations.getValue()).toEqual([]);
});

test('spends no retry while rate-limited', async () => {
  const { queue, sendPayload, enqueuePayload } = await startTestQueue();
  sendPayload.mockRejectedValue(
    new RequestError('rate_limited', 'limited', { retryAfterSeconds: 5 }),
  );

  await enqueuePayload('first');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(queue.operations.getValue()).toMatchObject([
    { retryCount: 0, errorCode: null },
  ]);
});

test('spends no retry when the connection drops during a request', async () => {
  const { queue, device, sendPayload, enqueuePayload } = await startTestQueue();
  sendPayload.mockImplementation(() => {
    device.networkMonitor.setOnline(false);
    throw new RequestError('network_unavailable', 'offline');
  });

  await enqueuePayload('first');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(queue.operations.getValue()).toMatchObject([
    { retryCount: 0, errorCode: null },
  ]);
});

test.each([
  [59, 1],
  [61, 2],
])(
  '%i minutes into a 60-minute lock, has made %i attempts',
  async (elapsedMinutes, expectedAttemptCount) => {
    const { sendPayload, enqueuePayload } = await startTestQueue();
    sendPayload.mockRejectedValueOnce(createOneHourLockError());

    await enqueuePayload('first');
    await jest.advanceTimersByTimeAsync(elapsedMinutes * MINUTE_MS);

    expect(sendPayload).toHaveBeenCalledTimes(expectedAttemptCount);
  },
);

test('sends stored operations in order after a restart', async () => {
  const { queue, device, enqueuePayload } = await startTestQueue();
  queue.stopQueue();
  await Promise.all(['c', 'b', 'a'].map(enqueuePayload));

  const { listSentPayloads } = await startTestQueue(device);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listSentPayloads()).toEqual(['c', 'b', 'a']);
});

test('queues an id once when it is enqueued twice', async () => {
  const { queue, enqueuePayload } = await startTestQueue();

  await Promise.all([enqueuePayload('first'), enqueuePayload('first')]);

  expect(queue.operations.getValue()).toHaveLength(1);
});

test('rejects the enqueue when the operation cannot be stored', async () => {
  const { device, enqueuePayload } = await startTestQueue();
  device.keyValueStore.writeError = new Error('disk full');

  await expect(enqueuePayload('first')).rejects.toThrow('disk full');
});

test('sends an unattended operation while a lock pauses another unattended kind', async () => {
  const { sendPayload, enqueueReversal, enqueueUnattended, listSentPayloads } =
    await startTestQueue();
  sendPayload.mockRejectedValueOnce(createOneHourLockError());

  await enqueueReversal('reversal');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  await enqueueUnattended('screenshot');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listSentPayloads()).toEqual(['reversal', 'screenshot']);
});
