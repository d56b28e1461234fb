import { screen } from '@testing-library/react-native';

import { openThread } from '../../dev/testing/app/chatSteps';
import { pressButton, pressTab } from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { setUpAlbum } from '../../dev/testing/testAlbums';
import { setUpGroup } from '../../dev/testing/testChats';

const backend = setUpTestBackend();

test('lets an album owner remove a blocked member', async () => {
  const { owner, member } = await setUpAlbum(backend);
  await owner.put(`/blocks/${member.id}`);
  await renderApp(backend, owner);
  await pressTab('Albums');
  await pressButton(/^Road trip/);
  await screen.findByText('2 of 7 seats taken');

  await pressButton(/^Remove 1 hidden member/);
  await pressButton('Remove');

  expect(await screen.findByText('1 of 7 seats taken')).toBeOnTheScreen();
});

test('lets a group owner remove a member who has blocked them', async () => {
  const { owner, member } = await setUpGroup(backend);
  await member.put(`/blocks/${owner.id}`);
  await renderApp(backend, owner);
  await openThread('Lake crew');
  await pressButton('Group details');
  await screen.findByText('Members · 3 of 32');

  await pressButton(/^Remove 1 hidden member/);
  await pressButton('Remove');

  expect(await screen.findByText('Members · 2 of 32')).toBeOnTheScreen();
});
