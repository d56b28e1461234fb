import { errorResponseSchema } from '@sameroll/contracts/errors';
import axios, { type AxiosError, type AxiosInstance } from 'axios';

import { RequestError } from './RequestError';

export type HttpClient = AxiosInstance;

// Android has no default timeout.
const REQUEST_TIMEOUT_MS = 20_000;

export function buildAuthorizationHeaders(
  token: string,
): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function convertError(error: AxiosError): RequestError {
  const { data } = errorResponseSchema.safeParse(error.response?.data);
  // Any other body comes from a proxy or a captive portal, so the backend was not reached.
  return data
    ? new RequestError(data.code, data.message, data)
    : new RequestError('network_unavailable', error.message);
}

/** Every request of the client rejects with a RequestError, which onError sees first. */
export function createHttpClient(
  apiUrl: string,
  token?: string,
  onError?: (error: RequestError) => void,
): HttpClient {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? buildAuthorizationHeaders(token) : {},
  });
  http.interceptors.response.use(undefined, (axiosError: AxiosError) => {
    const error = convertError(axiosError);
    onError?.(error);
    throw error;
  });
  return http;
}
