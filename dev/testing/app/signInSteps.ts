import { screen } from '@testing-library/react-native';

import type { TestBackend } from '../testBackend';
import { fillField, pressButton } from './interactions';

/** Starts on the Welcome screen. */
export async function requestEmailCode(email: string): Promise<void> {
  await pressButton('Continue with e-mail');
  await fillField('E-mail address', email);
  await pressButton('Send code');
}

/** Starts on the Welcome screen. */
export async function signInWithEmail(
  backend: TestBackend,
  email: string,
): Promise<void> {
  await requestEmailCode(email);
  await screen.findByLabelText('Code');
  await fillField('Code', backend.emailSender.findLatestCode(email) ?? '');
}

export async function submitFirstRunForm({
  username = 'ana',
  displayName = 'Ana',
  birthYear = '1995',
} = {}): Promise<void> {
  await fillField('Username', username);
  await fillField('Display name', displayName);
  await fillField('Birth year', birthYear);
  await pressButton('Continue');
}
