import type { OutgoingHttpHeaders } from 'node:http';

import type { FastifyInstance, InjectOptions } from 'fastify';

export interface TestResponse<Body> {
  status: number;
  headers: OutgoingHttpHeaders;
  /** The parsed JSON, or the bytes of any other content type. */
  body: Body;
}

type SendRequest = <Body = unknown>(
  url: string,
  payload?: object,
) => Promise<TestResponse<Body>>;

export type TestClient = Record<
  'get' | 'post' | 'put' | 'patch' | 'delete',
  SendRequest
>;

export function buildClient(
  createSender: (method: Uppercase<keyof TestClient>) => SendRequest,
): TestClient {
  return {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };
}

/** Injects requests into the server, with the bearer header when token is given. */
export function createTestClient(
  server: FastifyInstance,
  token?: string,
): TestClient {
  function createSender(method: InjectOptions['method']): SendRequest {
    return async <Body>(url: string, payload?: object) => {
      const headers = token ? { authorization: `Bearer ${token}` } : {};
      const response = await server.inject({ method, url, headers, payload });
      const isJson = String(response.headers['content-type']).startsWith(
        'application/json',
      );
      const body = isJson
        ? response.json<Body>()
        : (response.rawPayload as Body);
      return { status: response.statusCode, headers: response.headers, body };
    };
  }

  return buildClient(createSender);
}

/** For set-up steps: returns the body, and throws unless the status is 2xx. */
export async function requireSuccess<Body>(
  request: Promise<TestResponse<Body>>,
): Promise<Body> {
  const { status, body } = await request;
  if (status >= 300) {
    throw new Error(
      `Expected a 2xx status, received ${status} ${JSON.stringify(body)}`,
    );
  }
  return body;
}

/** The ids on the first page of a list route. */
export async function listIds(
  client: TestClient,
  url: string,
): Promise<string[]> {
  const { items } = await requireSuccess(
    client.get<{ items: { id: string }[] }>(url),
  );
  return items.map(item => item.id);
}
