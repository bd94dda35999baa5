import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTab, see, setUpBrowserTests, tap } from './support/browser';

const { server, newPhone } = setUpBrowserTests();

const SPILLING_TEXTS = `[...document.querySelectorAll('[dir=auto]')]
  .filter(text => text.getBoundingClientRect().right > text.parentElement.getBoundingClientRect().right + 1)
  .map(text => text.textContent)`;

// A browser has no setting for text alone, but a narrow page squeezes it as large text does.
test('on a very narrow screen, text wraps and stays in its place', async () => {
  const account = await server.createAccount();
  const window = await account.fitTag('Upstairs bathroom skylight window');
  await account.setMode('OFF', 3600);
  await window.report({ contact: 'OPEN', batteryPct: 9 });
  const page = await newPhone(account, {
    viewport: { width: 240, height: 640 },
  });
  async function fitsOnceShowing(text: string) {
    await see(page, text);
    assert.deepEqual(await page.evaluate(SPILLING_TEXTS), []);
  }

  await fitsOnceShowing('2 changes so far');
  await account.setMode('ALERT');
  await fitsOnceShowing('See 2 changes');
  await openTab(page, 'Devices');
  await fitsOnceShowing('Low battery, open');
  await tap(page, /^Upstairs/);
  await fitsOnceShowing('Firmware');
  await tap(page, 'View history');
  await fitsOnceShowing('Opened');
});
