import type { SignInResult } from '@sameroll/contracts/auth';
import axios from 'axios';

import type { SignInCode } from '../backend/startDevBackend';

/** sessionStorage belongs to one tab, so each tab is a phone of its own. */
export const DEVICE_ID =
  sessionStorage.getItem('deviceId') ?? crypto.randomUUID();
sessionStorage.setItem('deviceId', DEVICE_ID);

export const API_URL = `${location.origin}/api/${DEVICE_ID}`;

const client = axios.create({ baseURL: '/control' });

export async function fetchSignInCodes() {
  return (await client.get<SignInCode[]>('/codes')).data;
}

export async function createSeedUserSession(userKey: string) {
  const params = { userKey };
  return (await client.post<SignInResult>('/sessions', null, { params })).data;
}

export async function setDeviceConnected(isConnected: boolean) {
  const params = { deviceId: DEVICE_ID, isConnected };
  await client.put('/connection', null, { params });
}
