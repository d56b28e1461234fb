import { expect, test } from 'vitest';

import { offsetTimestampSchema } from './common';

function isOffsetAccepted(offset) {
  return offsetTimestampSchema.safeParse(`2027-01-01T10:00:00${offset}`)
    .success;
}

test.each(['Z', '-12:00', '-09:30', '+05:45', '+13:45', '+14:00'])(
  'accepts the UTC offset %s',
  offset => {
    expect(isOffsetAccepted(offset)).toBe(true);
  },
);

test.each(['-12:01', '-13:00', '+14:01', '+23:59', ''])(
  'rejects the UTC offset "%s"',
  offset => {
    expect(isOffsetAccepted(offset)).toBe(false);
  },
);
