import { startSmtpInbox } from '@sameroll/dev/backend/startSmtpInbox';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createSmtpEmailSender } from './emailSender';

const EMAIL = { to: 'ana@example.com', subject: 'Code', text: '123456' };

test('delivers an e-mail over SMTP', async () => {
  const onMessage = vi.fn();
  const inbox = await startSmtpInbox(onMessage);
  onTestFinished(inbox.close);

  await createSmtpEmailSender(inbox.url, 'codes@example.com').sendEmail(EMAIL);

  expect(onMessage).toHaveBeenCalledWith('ana@example.com', '123456\n');
});

test('rejects when the SMTP server is down', async () => {
  const inbox = await startSmtpInbox(vi.fn());
  await inbox.close();

  await expect(
    createSmtpEmailSender(inbox.url, 'codes@example.com').sendEmail(EMAIL),
  ).rejects.toThrow('ECONNREFUSED');
});
