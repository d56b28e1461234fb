import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

import type { NetworkMonitor } from '../../network';
import { appLifecycle } from '../system/appLifecycle';
import { PollingNetworkMonitor } from './PollingNetworkMonitor';

const PROBE_TIMEOUT_MS = 8_000;

async function probeBackend(apiUrl: string): Promise<boolean> {
  try {
    await axios.get(`${apiUrl}/health`, { timeout: PROBE_TIMEOUT_MS });
    return true;
  } catch {
    return false;
  }
}

/**
 * NetInfo only triggers probes. Its own isInternetReachable does not describe
 * the backend: Android reports the system's value whatever the configuration,
 * and iOS polls a Google URL by default.
 */
export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  const monitor = new PollingNetworkMonitor(() => probeBackend(apiUrl));
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(() => void monitor.checkConnection());
  appLifecycle.subscribe(isForeground => {
    if (isForeground) {
      void monitor.checkConnection();
    }
  });
  return monitor;
}
