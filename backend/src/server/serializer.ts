import { z } from 'zod';

/**
 * Validates a response and strips the fields that its schema lacks. The type provider's serializer
 * does the same with z.encode, which z.compile cannot speed up.
 */
export function compileSerializer({ schema }: { schema: z.ZodType }) {
  const compiledSchema = z.compile(schema);
  return (response: unknown) => JSON.stringify(compiledSchema.parse(response));
}
