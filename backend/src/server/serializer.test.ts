import { expect, test } from 'vitest';
import { z } from 'zod';

import { compileSerializer } from './serializer';

const schema = z.object({ items: z.array(z.object({ name: z.string() })) });

test('strips nested fields that the schema lacks', () => {
  const serializeResponse = compileSerializer({ schema });

  expect(
    serializeResponse({ items: [{ name: 'Rosa', email: 'rosa@example.com' }] }),
  ).toBe('{"items":[{"name":"Rosa"}]}');
});

test('throws when the response does not match the schema', () => {
  const serializeResponse = compileSerializer({ schema });

  expect(() => serializeResponse({ items: [{ name: 7 }] })).toThrow(z.ZodError);
});
