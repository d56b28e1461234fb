import {
  POLL_MIN_OPTION_COUNT,
  POLL_OPTION_MAX_LENGTH,
  pollContentSchema,
  pollOptionSchema,
} from '@sameroll/contracts/polls';
import { getTextLength } from '@sameroll/contracts/text';
import { z } from 'zod';

const formValuesSchema = z.object({
  question: z.string(),
  options: z.array(z.object({ text: z.string() })),
});
export type PollFormValues = z.infer<typeof formValuesSchema>;

/** The filled fields, and as many empty ones as POLL_MIN_OPTION_COUNT still requires. */
function selectOptionFields({ options }: PollFormValues) {
  const fields = options.map(({ text }, fieldIndex) => ({ text, fieldIndex }));
  const filledFields = fields.filter(({ text }) => text.trim() !== '');
  const emptyFields = fields.filter(({ text }) => text.trim() === '');
  const fieldCount = Math.max(filledFields.length, POLL_MIN_OPTION_COUNT);
  return [...filledFields, ...emptyFields].slice(0, fieldCount);
}

/** Applies pollContentSchema, ignoring spare empty fields, and reports each issue at its field. */
export const pollFormSchema = formValuesSchema.transform((values, context) => {
  const fields = selectOptionFields(values);
  const result = pollContentSchema.safeParse({
    question: values.question,
    options: fields.map(field => field.text),
  });
  for (const { path, message } of result.error?.issues ?? []) {
    const field = path[0] === 'options' && fields[Number(path[1])];
    context.addIssue({
      code: 'custom',
      message,
      path: field ? ['options', field.fieldIndex, 'text'] : path,
    });
  }
  return result.data ?? z.NEVER;
});

/** Why pollFormSchema rejected an option. */
export function describeInvalidOption(text: string): string {
  if (pollOptionSchema.safeParse(text).success) {
    return 'This is already an option.';
  }
  return getTextLength(text) === 0
    ? `A poll needs at least ${POLL_MIN_OPTION_COUNT} options.`
    : `Use 1 to ${POLL_OPTION_MAX_LENGTH} characters.`;
}
