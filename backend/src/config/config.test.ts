import { expect, test } from 'vitest';

import { loadConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/sameroll',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Sameroll <codes@example.com>',
  AUTH_SECRET: 'a'.repeat(32),
  MEDIA_DIRECTORY: 'media',
};

test.each(Object.keys(ENVIRONMENT))('names %s when it is missing', name => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

test('names an invalid variable', () => {
  expect(() => loadConfig({ ...ENVIRONMENT, PORT: 'eighty' })).toThrow('PORT');
});

test('treats an empty optional variable as unset', () => {
  expect(loadConfig({ ...ENVIRONMENT, PORT: ' ' }).PORT).toBe(3000);
});
