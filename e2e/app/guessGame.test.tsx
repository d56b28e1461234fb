import { screen, waitFor } from '@testing-library/react-native';

import {
  findCheckedRadio,
  renderGroupThread,
} from '../../dev/testing/app/gameSteps';
import { pressButton, pressByRole } from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import {
  requestGuess,
  setUpGroupOfFriends,
  setUpGuessGame,
} from '../../dev/testing/testGames';
import { runScheduledTask } from '../../dev/testing/testJobs';
import { createTestPost } from '../../dev/testing/testPosts';

const backend = setUpTestBackend();

async function startGame() {
  await pressButton('Start a game');
  await pressButton(/^Guess the snap/);
  await pressButton('Start game');
}

function waitForImageFileCount({ fileStore }, game, expectedCount) {
  return waitFor(() =>
    expect(
      fileStore
        .listFilePaths()
        .filter(path => path.endsWith(`${game.id}-feed.jpg`)),
    ).toHaveLength(expectedCount),
  );
}

test('starts a game with every member as a choice', async () => {
  const { owner, member } = await setUpGroupOfFriends(backend);
  await createTestPost(owner);
  await createTestPost(member);
  await renderGroupThread(backend, owner);

  await startGame();

  expect(
    await screen.findAllByRole('radio', { name: /^(Maya|You|Theo)$/ }),
  ).toHaveLength(3);
});

test('says why a game cannot start without two authors', async () => {
  const { owner } = await setUpGroupOfFriends(backend);
  await renderGroupThread(backend, owner);

  await startGame();

  expect(
    await screen.findByText(/^At least two people here need/),
  ).toBeOnTheScreen();
});

test('shows a guess at once and allows no second one', async () => {
  const { guesser } = await setUpGuessGame(backend);
  const { device } = await renderGroupThread(backend, guesser);
  device.networkProxy.pauseRequests(/^PUT \/games/);

  await pressByRole('radio', 'Maya');

  await findCheckedRadio('Maya');
  expect(screen.getByRole('radio', { name: 'Rosa' })).toBeDisabled();
});

test('allows another guess after a failed one', async () => {
  const { guesser } = await setUpGuessGame(backend);
  const { device } = await renderGroupThread(backend, guesser);
  device.networkProxy.failRequests(/^PUT \/games/, 500);

  await pressByRole('radio', 'Maya');

  await screen.findByText('Something went wrong. Try again.');
  expect(
    await screen.findByRole('radio', { name: 'Maya', checked: false }),
  ).toBeEnabled();
});

test('shows the owner and the guesses after the last guess', async () => {
  const { starter, author, guesser, game } = await setUpGuessGame(backend);
  await requestGuess(starter, game.id, guesser.id);
  await requestGuess(author, game.id, author.id);
  await renderGroupThread(backend, guesser);

  await pressByRole('radio', 'Maya');

  await screen.findByText('You got it right');
  expect(screen.getByText("It was Maya's snap")).toBeOnTheScreen();
  expect(screen.getByText('Rosa guessed you')).toBeOnTheScreen();
});

test('lets the starter reveal early', async () => {
  const { starter } = await setUpGuessGame(backend);
  await renderGroupThread(backend, starter);

  await pressButton('Reveal');
  await pressButton('Reveal now');

  expect(await screen.findByText("It was Maya's snap")).toBeOnTheScreen();
});

test('shows the reveal in an open thread after 24 hours', async () => {
  const { author } = await setUpGuessGame(backend);
  await renderGroupThread(backend, author);
  await screen.findByRole('radio', { name: 'Rosa' });

  backend.clock.advanceTime({ hours: 24 });
  await runScheduledTask(backend, 'revealOverdueGames');

  expect(await screen.findByText('It was your snap')).toBeOnTheScreen();
});

test('deletes the cached image when the post is narrowed', async () => {
  const { author, guesser, game, post } = await setUpGuessGame(backend);
  const { device } = await renderGroupThread(backend, guesser);
  await waitForImageFileCount(device, game, 1);

  await author.patch(`/posts/${post.id}`, { visibility: 'private' });

  await screen.findByText('Game cancelled');
  await waitForImageFileCount(device, game, 0);
  expect(screen.queryByLabelText('The snap to guess')).not.toBeOnTheScreen();
});
