import { randomUUID } from 'node:crypto';

import type { Message } from '@sameroll/contracts/messages';
import { FakeAppLifecycle } from '@sameroll/dev/fakes/FakeAppLifecycle';
import { FakeFileStore } from '@sameroll/dev/fakes/FakeFileStore';
import { FakeKeyValueStore } from '@sameroll/dev/fakes/FakeKeyValueStore';
import { FakeNetworkMonitor } from '@sameroll/dev/fakes/FakeNetworkMonitor';
import { NodeWebSocket } from '@sameroll/dev/fakes/NodeWebSocket';
import { startNetworkProxy } from '@sameroll/dev/fakes/startNetworkProxy';
import { listIds } from '@sameroll/dev/testing/testClient';
import type { TestUser } from '@sameroll/dev/testing/testUser';
import { QueryObserver } from '@tanstack/react-query';

import {
  createThreadQuery,
  loadOlderMessages,
} from '../../mobile/src/api/threadCache';
import { EMPTY_THREAD } from '../../mobile/src/api/threadState';
import { openAccount } from '../../mobile/src/context/openAccount';
import { startRealtimeUpdates } from '../../mobile/src/features/realtime/lib/realtimeUpdates';

export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** Runs the app's queue, caches and socket client without screens, as if all of the user's threads were open. */
export async function startPhone(user: TestUser, backendUrl: URL) {
  const { networkProxy, apiUrl, stopProxy } =
    await startNetworkProxy(backendUrl);
  const device = {
    appLifecycle: new FakeAppLifecycle(),
    fileStore: new FakeFileStore(),
    keyValueStore: new FakeKeyValueStore(),
    networkMonitor: new FakeNetworkMonitor(),
    WebSocket: NodeWebSocket,
  };
  const { token, profile } = user;
  const account = await openAccount(
    { device, apiUrl, onMutationError: console.error },
    { token, profile, signInId: randomUUID() },
    profile,
  );
  const errorCodes: (string | undefined)[] = [];
  account.lastRequestError.subscribe(() =>
    errorCodes.push(account.lastRequestError.getValue()?.code),
  );
  const stopRealtimeUpdates = startRealtimeUpdates(account, device);
  const chatIds = await listIds(user, '/chats');
  for (const chatId of chatIds) {
    new QueryObserver(
      account.queryClient,
      createThreadQuery(account, chatId),
    ).subscribe(() => {});
  }

  function readThread(chatId: string) {
    const { queryKey } = createThreadQuery(account, chatId);
    return account.queryClient.getQueryData(queryKey) ?? EMPTY_THREAD;
  }

  return {
    user,
    account,
    device,
    networkProxy,
    /** The code of each failed request. */
    errorCodes,
    chatIds,
    friendIds: await listIds(user, '/friends'),
    albumIds: await listIds(user, '/albums'),
    /** Scrolls to the top of the thread. It requests no catch-up, so a gap stays a gap. */
    async loadWholeThread(chatId: string): Promise<Message[]> {
      while (readThread(chatId).historyStart > 0) {
        await loadOlderMessages(account, chatId);
      }
      return readThread(chatId).messages;
    },
    stopPhone() {
      stopRealtimeUpdates();
      account.closeAccount();
      stopProxy();
    },
  };
}
