import axios from 'axios';

import type { SignInCode, TestLogin, TestSession } from './controlTypes';

/** sessionStorage belongs to one tab, so each tab is a phone of its own. */
export const DEVICE_ID =
  sessionStorage.getItem('deviceId') ?? crypto.randomUUID();
sessionStorage.setItem('deviceId', DEVICE_ID);

export const API_URL = `${location.origin}/api/${DEVICE_ID}`;

const client = axios.create({ baseURL: '/control' });

export async function fetchSignInCodes() {
  return (await client.get<SignInCode[]>('/codes')).data;
}

export async function fetchTestLogins() {
  return (await client.get<TestLogin[]>('/logins')).data;
}

export async function createTestSession(username: string) {
  const params = { username };
  return (await client.post<TestSession>('/sessions', null, { params })).data;
}

export async function setDeviceConnected(isConnected: boolean) {
  const params = { deviceId: DEVICE_ID, isConnected };
  await client.put('/connection', null, { params });
}
