import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page } from 'playwright-core';
import { until } from '../server/test/support/waiting';
import {
  notificationsOf,
  openTab,
  pickMode,
  see,
  settledOn,
  setUpBrowserTests,
  tap,
} from './support/browser';

const { server, newPhone } = setUpBrowserTests();

/** Pushes keep their order, so a later one proves that none of Off is still to come. */
async function titlesOnceNotified(page: Page) {
  await until(
    'a notification',
    async () => (await notificationsOf(page)).length > 0,
  );
  return (await notificationsOf(page)).map(({ title }) => title);
}

test('acceptance 4: in Off no push arrives, and the event is in the history', async () => {
  const account = await server.createAccount();
  const door = await account.fitTag('Back door');
  const window = await account.fitTag('Kitchen window');
  const page = await newPhone(account);
  await pickMode(page, 'Off');

  await door.open();

  await see(page, 'Open now: Back door');
  await openTab(page, 'Devices');
  await see(page, 'Alerts off');
  await tap(page, /Back door/);
  await tap(page, 'View history');
  await page
    .getByRole('listitem', {
      name: /^Opened, .*Not notified: alerts were off$/,
    })
    .waitFor();

  await account.setMode('SAFE');
  await window.open();
  assert.deepEqual(await titlesOnceNotified(page), ['Kitchen window: OPEN']);
});

test('a timed Off silences two phones, both get the recap, and the next opening rings', async () => {
  const account = await server.createAccount();
  const door = await account.fitTag('Back door');
  const window = await account.fitTag('Kitchen window');
  const front = await account.fitTag('Front door');
  await account.setMode('ALERT');
  const phones = [await newPhone(account), await newPhone(account)];
  const onBoth = (check: (page: Page) => Promise<unknown>) =>
    Promise.all(phones.map(check));

  await pickMode(phones[0], 'Off');
  await tap(phones[0], '1 hour', 'radio');
  await onBoth(page => see(page, /^Returns to Alert/));

  await door.open();
  await door.close();
  await window.open();
  await onBoth(async page => {
    await see(page, '3 changes so far');
    await page.getByLabel('1 open, 2 closed, 0 offline').waitFor();
    assert.deepEqual(await notificationsOf(page), []);
  });

  // Stands in for the hour: the same period, and the server's own timer.
  await account.setMode('OFF', 1);
  await onBoth(async page => {
    await settledOn(page, 'Alert');
    await see(page, 'While alerts were off');
    await see(page, 'Still open: Kitchen window');
    await see(page, 'See 3 changes');
  });

  await front.open();
  await onBoth(async page => {
    assert.deepEqual(await titlesOnceNotified(page), ['Front door: OPEN']);
  });
});
