import { expect } from '@playwright/test';

import { openPhone } from '../../dev/browser/openPhone';
import { test } from './twoPhoneTest';

async function openGroupThread(page, userKey) {
  const phone = await openPhone(page, userKey);
  await phone.pressTab('Chats');
  await phone.pressButton(/^Sunday dinner/);
  return phone;
}

function getRadio(phone, name) {
  return phone.app.getByRole('radio', { name, exact: true });
}

test('completes a poll between two phones, one of them offline midway', async ({
  page,
  otherPage,
}) => {
  const rosa = await openGroupThread(page, 'rosa');
  const theo = await openGroupThread(otherPage, 'theo');
  await rosa.pressButton('New poll');
  await rosa.fillField('Question', 'Dessert?');
  await rosa.fillField('Option 1', 'Crumble');
  await rosa.fillField('Option 2', 'Tiramisu');
  await rosa.pressButton('Send poll');
  await getRadio(rosa, /^Crumble/).click();
  await expect(getRadio(theo, 'Crumble, 1 vote: Rosa')).toBeInViewport();

  await theo.setOnline(false);
  await getRadio(rosa, /^Tiramisu/).click();
  await theo.setOnline(true);

  await expect(getRadio(theo, 'Tiramisu, 1 vote: Rosa')).toBeInViewport();
});

test('completes tic-tac-toe between two phones, one of them offline midway', async ({
  page,
  otherPage,
}) => {
  const rosa = await openGroupThread(page, 'rosa');
  const theo = await openGroupThread(otherPage, 'theo');
  await rosa.pressButton('Start a game');
  await rosa.pressButton(/^Tic-tac-toe/);
  await getRadio(rosa, /^Theo/).click();
  await rosa.pressButton('Start game');
  await theo.pressButton('top left, empty');
  await expect(rosa.app.getByLabel('top left, X')).toBeInViewport();

  await theo.setOnline(false);
  await rosa.pressButton('middle left, empty');
  await theo.setOnline(true);
  await theo.pressButton('top centre, empty');
  await rosa.pressButton('middle centre, empty');
  await theo.pressButton('top right, empty');

  await expect(
    rosa.app.getByText('Theo won', { exact: true }),
  ).toBeInViewport();
});

test('completes guess the snap between two phones, one of them offline midway', async ({
  page,
  otherPage,
}) => {
  const rosa = await openGroupThread(page, 'rosa');
  const theo = await openGroupThread(otherPage, 'theo');
  await rosa.pressButton('Start a game');
  await rosa.pressButton(/^Guess the snap/);
  await rosa.pressButton('Start game');
  await getRadio(theo, 'Amara').click();
  await expect(rosa.app.getByText(/^1 of 3 guessed/)).toBeInViewport();

  await theo.setOnline(false);
  await rosa.pressButton('Reveal');
  await rosa.pressButton('Reveal now');
  await theo.setOnline(true);

  await expect(theo.app.getByText(/^It was/).last()).toBeInViewport();
});
