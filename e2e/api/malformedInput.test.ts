import { randomUUID } from 'node:crypto';

import { errorResponseSchema } from '@sameroll/contracts/errors';
import { fillRouteParams, listRoutes } from '@sameroll/dev/testing/testRoutes';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

import {
  MALFORMED_IDS,
  MALFORMED_JSON_VALUES,
  MALFORMED_QUERY_VALUES,
  replaceEachField,
} from './routeTable/malformedValues';
import { createRouteFixture } from './routeTable/routeFixture';
import { buildSampleRequest, sendRequest } from './routeTable/sampleRequests';
import { createUnusedReferences } from './routeTable/unusedReferences';

const backend = await setUpTestBackend();
const fixture = await createRouteFixture(backend);
const routes = await listRoutes(backend);
const bodyRoutes = routes.filter(({ schema }) => schema.body);

// They succeed only with a secret code, or once per account.
const REFUSED_SAMPLE_NAMES = [
  'POST /account/addresses',
  'POST /auth/verify',
  'POST /link-requests',
  'POST /profile',
];

const MALFORMED_BODIES = [
  ['application/json', ''],
  ['application/json', '{"id":'],
  ['application/json', 'null'],
  ['application/json', '"text"'],
  ['application/json', '{"__proto__":{"id":1}}'],
  ['application/json', '['.repeat(10_000) + ']'.repeat(10_000)],
  ['application/json', Buffer.from([0xff, 0xfe, 0x7b, 0x00])],
  ['application/json', ' '.repeat(300_000)],
  ['application/x-www-form-urlencoded', 'id=1'],
  ['text/plain', '{}'],
  [';', '{}'],
];

/** The user who passes the route's access checks, so that a value travels as far as it can. */
function getCaller({ url }, { parent, teen } = fixture) {
  return /^\/(parent-links|link-requests)/.test(url) ? parent : teen;
}

/** A sample that is no repeat, and refers to nothing that is already in use. */
async function createUnusedSample(route, routeFixture) {
  const sample = buildSampleRequest(route, routeFixture, routeFixture.friend);
  if (sample.body.id) {
    const references = await createUnusedReferences(
      routeFixture.teen,
      route.name,
    );
    sample.body = { ...sample.body, ...references, id: randomUUID() };
  }
  return sample;
}

function isClientError(status, body) {
  return (
    status >= 400 && status < 500 && errorResponseSchema.safeParse(body).success
  );
}

/** A value that is malformed for one field is valid text for another, so a 2xx is no failure. */
async function listFailures(route, requests) {
  const failures = [];
  for (const request of requests) {
    const { status, body } = await sendRequest(
      getCaller(route),
      route,
      request,
    );
    if (status >= 300 && !isClientError(status, body)) {
      failures.push({
        status,
        querystring: request.querystring,
        body: request.body,
      });
    }
  }
  return failures;
}

test.each(
  bodyRoutes.filter(({ name }) => !REFUSED_SAMPLE_NAMES.includes(name)),
)('accepts the unmodified sample of $name', async route => {
  const newFixture = await createRouteFixture(backend);
  const sample = await createUnusedSample(route, newFixture);

  const { status, body } = await sendRequest(
    getCaller(route, newFixture),
    route,
    sample,
  );

  expect(status, body?.message).toBeLessThan(300);
});

test.each(routes.filter(({ url }) => url.includes(':')))(
  'returns 4xx for each malformed parameter of $name',
  async route => {
    const sample = buildSampleRequest(route, fixture);

    for (const [, name] of route.url.matchAll(/:(\w+)/g)) {
      for (const value of MALFORMED_IDS) {
        const params = { ...sample.params, [name]: value };
        const { status, body } = await sendRequest(getCaller(route), route, {
          ...sample,
          params,
        });

        expect(isClientError(status, body), `${name} = ${value}`).toBe(true);
      }
    }
  },
);

test.each(routes.filter(({ schema }) => schema.querystring))(
  'returns no 5xx for any value in the query of $name',
  async route => {
    const sample = buildSampleRequest(route, fixture);
    const requests = Object.keys(route.schema.querystring.shape).flatMap(name =>
      MALFORMED_QUERY_VALUES.map(value => ({
        ...sample,
        querystring: { ...sample.querystring, [name]: value },
      })),
    );

    expect(await listFailures(route, requests)).toEqual([]);
  },
);

test.each(bodyRoutes)(
  'returns no 5xx for any value in the body of $name',
  async route => {
    const requests = [];
    for (const value of MALFORMED_JSON_VALUES) {
      const sample = await createUnusedSample(route, fixture);
      for (const body of replaceEachField(sample.body, value)) {
        // A repeated id would return the stored result before the other fields are used.
        const hasSampleId = body.id && body.id === sample.body.id;
        requests.push({
          ...sample,
          body: hasSampleId ? { ...body, id: randomUUID() } : body,
        });
      }
    }

    expect(await listFailures(route, requests)).toEqual([]);
  },
);

// Follows the bodies above, so that it reads the unusual values that they have stored.
test.each(routes.filter(({ method }) => method === 'get'))(
  'returns no 5xx for the stored values at $name',
  async route => {
    const sample = buildSampleRequest(route, fixture);

    const { status } = await sendRequest(getCaller(route), route, sample);

    expect(status).toBeLessThan(500);
  },
);

test.each(bodyRoutes)(
  'returns 4xx for each unreadable body at $name',
  async route => {
    const { params } = buildSampleRequest(route, fixture);

    for (const [contentType, payload] of MALFORMED_BODIES) {
      const response = await backend.server.inject({
        method: route.method,
        url: fillRouteParams(route.url, params),
        headers: {
          authorization: `Bearer ${getCaller(route).token}`,
          'content-type': contentType,
        },
        payload,
      });

      expect(
        isClientError(response.statusCode, response.json()),
        `${contentType} ${payload.slice(0, 20)}`,
      ).toBe(true);
    }
  },
);
