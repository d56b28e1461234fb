import { setTimeout as sleep } from 'node:timers/promises';

import type { Cluster } from './cluster';
import type { Phone } from './phone';
import { pickRandom } from './random';

interface FaultTargets {
  cluster: Cluster;
  phones: Phone[];
}

const OUTAGE_DURATION_MS = 1000;

const WRITE_ROUTES = [
  'PUT /media',
  'POST /snaps',
  'POST /posts',
  /^POST .*\/comments$/,
  /^POST .*\/messages$/,
  /^PUT \/albums\//,
];

function restartReplica(
  { replicas: [first, second] }: Cluster,
  signal: 'SIGKILL' | 'SIGTERM',
) {
  const replica = pickRandom([first, second]);
  return replica.restartProcess(
    signal,
    replica === first ? second.url : first.url,
  );
}

/** Each function resolves when its fault has ended or has been armed. */
export const FAULTS = {
  killProcess: ({ cluster }) => restartReplica(cluster, 'SIGKILL'),
  async cutResponses({ phones }) {
    for (const route of WRITE_ROUTES) {
      pickRandom(phones).networkProxy.dropNextResponse(route);
    }
  },
  async dropDatabaseConnections({ cluster }) {
    await Promise.all(
      cluster.replicas.map(replica => replica.dropDatabaseConnections()),
    );
  },
  async failMediaWrites({ cluster }) {
    await cluster.setMediaAvailable(false);
    await sleep(OUTAGE_DURATION_MS);
    await cluster.setMediaAvailable(true);
  },
  async resetPhoneConnections({ phones }) {
    pickRandom(phones).networkProxy.resetConnections();
  },
  stopProcessGracefully: ({ cluster }) => restartReplica(cluster, 'SIGTERM'),
} satisfies Record<string, (targets: FaultTargets) => Promise<void>>;
