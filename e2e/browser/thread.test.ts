import { expect } from '@playwright/test';
import { MESSAGE_PAGE_SIZE } from '@sameroll/contracts/messages';

import { openPhone } from '../../dev/browser/openPhone';
import { test } from './twoPhoneTest';

async function openDinnerThread(page, userKey) {
  const phone = await openPhone(page, userKey);
  await phone.pressTab('Chats');
  await phone.pressButton(/^Sunday dinner/);
  return phone;
}

async function sendText(phone, text) {
  await phone.fillField('Message', text);
  await phone.pressButton('Send');
}

function locateText(phone, text) {
  return phone.app.getByRole('button', { name: `: ${text}, ` });
}

test('keeps both threads at the newest message when one phone goes offline midway', async ({
  page,
  otherPage,
}) => {
  const theo = await openDinnerThread(page, 'theo');
  const amara = await openDinnerThread(otherPage, 'amara');
  await sendText(theo, 'I have the pan');
  await expect(locateText(amara, 'I have the pan')).toBeInViewport();

  await amara.setOnline(false);
  await sendText(theo, 'And the lid');
  await sendText(amara, 'Bring the lid too');
  await expect(
    amara.app.getByText('Waiting', { exact: true }),
  ).toBeInViewport();
  await amara.setOnline(true);

  await expect(locateText(amara, 'And the lid')).toBeInViewport();
  await expect(locateText(theo, 'Bring the lid too')).toBeInViewport();
});

test.describe('in a thread of more than one page', () => {
  const MESSAGE_COUNT = MESSAGE_PAGE_SIZE + 5;

  test.beforeAll(async ({ browser }) => {
    const page = await browser.newPage();
    const theo = await openDinnerThread(page, 'theo');
    for (let number = 1; number <= MESSAGE_COUNT; number += 1) {
      await sendText(theo, `Step ${number}`);
    }
    await locateText(theo, `Step ${MESSAGE_COUNT}`).waitFor();
    await page.close();
  });

  /** Resolves once the list is at its top and has asked for the older page, whose request stays paused. */
  async function scrollToTop(phone) {
    await locateText(phone, `Step ${MESSAGE_COUNT}`).hover();
    const olderPageRoute = new Promise(resolve => {
      void phone.page.route(/messages\?cursor=/, resolve);
    });
    await expect(async () => {
      await phone.page.mouse.wheel(0, -5000);
      await expect(
        phone.app.getByLabel('Loading earlier messages'),
      ).toBeInViewport({ timeout: 1000 });
    }).toPass();
    return olderPageRoute;
  }

  test('keeps the scroll position when the older page arrives', async ({
    page,
  }) => {
    const amara = await openDinnerThread(page, 'amara');
    const olderPageRoute = await scrollToTop(amara);
    const visibleText = locateText(amara, 'Step 9');
    const { y: initialY } = await visibleText.boundingBox();

    await olderPageRoute.continue();
    await locateText(amara, 'Step 5').waitFor();

    await expect
      .poll(async () =>
        Math.abs((await visibleText.boundingBox()).y - initialY),
      )
      .toBeLessThan(2);
  });

  test('keeps the scroll position when a message arrives', async ({
    page,
    otherPage,
  }) => {
    const theo = await openDinnerThread(page, 'theo');
    const amara = await openDinnerThread(otherPage, 'amara');
    await scrollToTop(amara);
    const readMarkerRequest = amara.page.waitForResponse(/read-marker/);

    await sendText(theo, 'Serve hot');
    await readMarkerRequest;

    await expect(locateText(amara, 'Step 9')).toBeInViewport();
  });

  test('returns to the end after sending', async ({ page }) => {
    const amara = await openDinnerThread(page, 'amara');
    await scrollToTop(amara);

    await sendText(amara, 'That is a lot of steps');

    await expect(locateText(amara, 'That is a lot of steps')).toBeInViewport();
  });

  test('returns to the end from its button', async ({ page }) => {
    const amara = await openDinnerThread(page, 'amara');
    await scrollToTop(amara);

    await amara.pressButton('Go to the latest message');

    await expect(locateText(amara, `Step ${MESSAGE_COUNT}`)).toBeInViewport();
  });
});
