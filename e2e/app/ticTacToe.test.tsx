import { screen, waitFor } from '@testing-library/react-native';

import { renderGroupThread } from '../../dev/testing/app/gameSteps';
import {
  pressButton,
  pressByRole,
  pressTab,
} from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { setUpGroup } from '../../dev/testing/testChats';
import {
  playMoves,
  requestMove,
  setUpTicTacToe,
} from '../../dev/testing/testGames';

const backend = setUpTestBackend();

test('starts a game against a chosen member', async () => {
  const { owner } = await setUpGroup(backend);
  await renderGroupThread(backend, owner);

  await pressButton('Start a game');
  await pressButton(/^Tic-tac-toe/);
  await pressByRole('radio', 'Theo');
  await pressButton('Start game');

  expect(await screen.findByText("Theo's turn")).toBeOnTheScreen();
});

test('shows the turn in the chat list', async () => {
  const { xPlayer } = await setUpTicTacToe(backend);
  await renderApp(backend, xPlayer);

  await pressTab(/^Chats/);

  expect(await screen.findByText('Your turn against Rosa')).toBeOnTheScreen();
});

test('shows a move before the server confirms it', async () => {
  const { xPlayer } = await setUpTicTacToe(backend);
  const { device } = await renderGroupThread(backend, xPlayer);
  device.networkProxy.pauseRequests(/^POST \/games/);

  await pressButton('top left, empty');

  expect(await screen.findByLabelText('top left, X')).toBeOnTheScreen();
  expect(screen.getByLabelText('top right, empty')).toBeDisabled();
});

test('reverts a move that fails', async () => {
  const { xPlayer } = await setUpTicTacToe(backend);
  const { device } = await renderGroupThread(backend, xPlayer);
  device.networkProxy.failRequests(/^POST \/games/, 500);

  await pressButton('top left, empty');

  await screen.findByText('Something went wrong. Try again.');
  expect(await screen.findByLabelText('top left, empty')).toBeEnabled();
});

test('marks the winning line', async () => {
  const context = await setUpTicTacToe(backend);
  await playMoves(context, [0, 3, 1, 4]);
  await renderGroupThread(backend, context.xPlayer);

  await pressButton('top right, empty');

  await screen.findByText('You won');
  expect(screen.getAllByLabelText(/^top .*, winning line$/)).toHaveLength(3);
});

test("announces the opponent's move to a screen reader", async () => {
  const { game, xPlayer, oPlayer } = await setUpTicTacToe(backend);
  const { device } = await renderGroupThread(backend, oPlayer);
  await screen.findByText("Maya's turn");

  await requestMove(xPlayer, game.id, 0, 6);

  await waitFor(() =>
    expect(device.systemSettings.announcements).toContain(
      'Maya played bottom left. Your turn',
    ),
  );
});

test('gives a spectator no controls', async () => {
  const { spectator } = await setUpTicTacToe(backend);

  await renderGroupThread(backend, spectator);

  expect(await screen.findByLabelText('top left, empty')).toBeDisabled();
  expect(screen.queryByText('Resign')).not.toBeOnTheScreen();
});

test('resigns after a confirmation', async () => {
  const { xPlayer } = await setUpTicTacToe(backend);
  await renderGroupThread(backend, xPlayer);

  await pressButton('Resign');
  await pressButton('Resign game');

  expect(await screen.findByText('Rosa won')).toBeOnTheScreen();
});
