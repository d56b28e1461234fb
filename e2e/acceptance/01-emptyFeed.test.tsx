import { screen } from '@testing-library/react-native';

import { pressButton, pressTab } from '../../dev/testing/app/interactions';
import {
  signInWithEmail,
  submitFirstRunForm,
} from '../../dev/testing/app/signInSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';

const backend = setUpTestBackend();

test('acceptance 1: a new user sees the empty feed with a link to Friends', async () => {
  await renderApp(backend);
  await signInWithEmail(backend, 'ana@example.com');
  await submitFirstRunForm();

  await pressTab('Feed');
  expect(
    await screen.findByText('Add friends to fill your feed'),
  ).toBeOnTheScreen();

  await pressButton('Find friends');
  expect(
    await screen.findByRole('heading', { name: 'Friends' }),
  ).toBeOnTheScreen();
});
