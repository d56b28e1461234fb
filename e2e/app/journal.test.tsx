import { screen } from '@testing-library/react-native';

import { pressButton, pressTab } from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { createTestPost } from '../../dev/testing/testPosts';
import { createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

async function openJournalWithPosts(...posts) {
  const user = await createTestUser(backend);
  for (const post of posts) {
    await createTestPost(user, post);
  }
  await renderApp(backend, user);
  await pressTab('Journal');
}

test('links to the Camera when the Journal is empty', async () => {
  await openJournalWithPosts();

  await pressButton('Open Camera');

  expect(
    await screen.findByRole('tab', { name: 'Camera', selected: true }),
  ).toBeOnTheScreen();
});

test('lists every post of a day that has several', async () => {
  await openJournalWithPosts(
    { takenAt: '2026-05-03T08:00:00+02:00', caption: 'Breakfast' },
    { takenAt: '2026-05-03T20:00:00+02:00', caption: 'Dinner' },
  );

  await pressButton('3 May, 2 posts');

  expect(
    await screen.findByRole('button', { name: '20:00, Dinner' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: '08:00, Breakfast' }),
  ).toBeOnTheScreen();
});

test('shows an earlier month on request', async () => {
  await openJournalWithPosts(
    { takenAt: '2026-05-03T08:00:00Z' },
    { takenAt: '2026-04-30T23:30:00-07:00' },
  );

  await pressButton('Previous month');

  expect(
    await screen.findByRole('button', { name: '30 April, 1 post' }),
  ).toBeOnTheScreen();
});
