import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();
const { paths } = (await backend.anonymous.get('/openapi.json')).body;

test("describes a route's body from its schema", () => {
  const { schema } =
    paths['/posts'].post.requestBody.content['application/json'];

  expect(schema.required).toEqual(['id', 'visibility']);
});

test('requires the bearer token except on public routes', () => {
  expect(paths['/feed'].get.security).toEqual([{ bearerToken: [] }]);
  expect(paths['/auth/start'].post.security).toEqual([]);
});

test.each([
  ['get', '/media/{mediaKey}', 'image/jpeg'],
  ['get', '/games/{gameId}/image', 'image/jpeg'],
  ['post', '/instants/{instantId}/open', 'image/jpeg'],
  ['get', '/account/export', 'application/zip'],
])('describes the response of %s %s as %s', (method, url, mediaType) => {
  const { content } = paths[url][method].responses[200];

  expect(Object.keys(content)).toEqual([mediaType]);
});
