import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../server/test/support/waiting';
import {
  modeButton,
  openTab,
  pickMode,
  see,
  settledOn,
  setUpBrowserTests,
  tap,
} from './support/browser';

const { server, newPhone } = setUpBrowserTests();

test('acceptance 6: a failed mode change reverts and shows a toast', async () => {
  const account = await server.createAccount();
  await account.setMode('ALERT');
  const page = await newPhone(account);
  await server.addFault({ method: 'PUT', path: '/me/mode', status: 500 });

  await modeButton(page, 'Safe').click();

  await see(page, 'Could not change the mode');
  await settledOn(page, 'Alert');
  assert.equal(await modeButton(page, 'Safe').isChecked(), false);
  assert.equal((await account.request('GET', '/me')).alertMode, 'ALERT');
});

test('the counts and all four modes are in view without scrolling', async () => {
  const account = await server.createAccount();
  const door = await account.fitTag('Upstairs back bedroom window by the pear');
  await door.report({ contact: 'OPEN', batteryPct: 5 });
  const page = await newPhone(account);

  const counts = await page
    .getByLabel('1 open, 0 closed, 0 offline')
    .boundingBox();
  const lastMode = await modeButton(page, 'Off').boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();

  assert.ok(counts!.y > 0);
  assert.ok(lastMode!.y + lastMode!.height < tabBar!.y);
});

test('at 320 wide, every control of Home in Off is 44 points high and on the screen', async () => {
  const account = await server.createAccount();
  const door = await account.fitTag('W'.repeat(40));
  const page = await newPhone(account, {
    viewport: { width: 320, height: 568 },
  });
  await pickMode(page, 'Off');
  await door.open();
  await see(page, '1 change so far');

  const controls = await page
    .locator('[role=button], [role=radio], [role=tab]')
    .all();

  assert.ok(controls.length >= 14);
  for (const control of controls) {
    const { x, width, height } = (await control.boundingBox())!;
    assert.ok(
      height >= 44 && x >= 0 && x + width <= 320,
      await control.innerText(),
    );
  }
});

test('a reload keeps the session and the screen, and Back still works', async () => {
  const page = await newPhone(await server.createAccount());
  await openTab(page, 'Profile');
  await page.waitForURL(/Profile/);
  await page.reload();
  await page.getByRole('tab', { name: 'Profile', selected: true }).waitFor();

  await openTab(page, 'Home');
  await tap(page, /^Off periods/);
  await page.waitForURL(/OffPeriods/);
  await page.reload();
  await see(page, 'No Off periods in the last 30 days');

  await page.getByLabel(/back$/i).click();
  await settledOn(page, 'Safe');
});

test('the whole screen follows a change to dark or light, also while doors move', async () => {
  const account = await server.createAccount();
  const door = await account.fitTag('Back door');
  await account.setMode('OFF');
  const page = await newPhone(account, { colorScheme: 'light' });
  const CARD = { dark: 'rgb(30, 41, 59)', light: 'rgb(255, 255, 255)' };
  // No event redraws the tab bar, so it changes only if it hears of the change.
  const tabBarColour = () =>
    page.evaluate(
      `getComputedStyle(document.querySelector('[role=tablist]')).backgroundColor`,
    );

  for (let change = 0; change < 12; change++) {
    const colorScheme = change % 2 ? 'light' : 'dark';
    await (change % 2 ? door.close() : door.open());
    await page.emulateMedia({ colorScheme });

    await until(
      colorScheme,
      async () => (await tabBarColour()) === CARD[colorScheme],
    );
  }
});
