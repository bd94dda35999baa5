import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  composePush,
  composeTestPush,
  quieterMode,
  signUpSchema,
  statusOf,
  tagMatchKey,
  tagRenameSchema,
} from '../src';

test('status: offline wins over low battery, which wins over the contact', () => {
  assert.equal(statusOf(true, 5, 'OPEN'), 'OFFLINE');
  assert.equal(statusOf(false, 14, 'OPEN'), 'LOW_BATTERY');
  assert.equal(statusOf(false, 15, 'OPEN'), 'OPEN');
  assert.equal(statusOf(false, null, 'CLOSED'), 'CLOSED');
  assert.equal(statusOf(false, null, null), 'UNKNOWN');
});

test('the quieter of two modes, in either order', () => {
  for (const [loud, quiet] of [
    ['ALERT', 'SAFE'],
    ['SAFE', 'SILENT'],
    ['SILENT', 'OFF'],
    ['ALERT', 'OFF'],
  ]) {
    assert.equal(quieterMode(loud, quiet), quiet);
    assert.equal(quieterMode(quiet, loud), quiet);
  }
});

test('a push says what happened, and Off has none', () => {
  for (const [reason, status, title, body] of [
    ['CONTACT', 'OPEN', 'Shed: OPEN', 'Opened'],
    ['CONTACT', 'CLOSED', 'Shed: CLOSED', 'Closed'],
    ['ONLINE', 'OPEN', 'Shed: OPEN', 'Back online, still open'],
    ['ONLINE', 'UNKNOWN', 'Shed: UNKNOWN', 'Back online'],
    ['OFFLINE', 'OFFLINE', 'Shed: OFFLINE', 'Stopped reporting'],
    ['BATTERY', 'LOW_BATTERY', 'Shed: LOW BATTERY', 'Battery is running out'],
    [
      'BATTERY',
      'CLOSED',
      'Shed: CLOSED',
      'Battery is fine again, still closed',
    ],
  ]) {
    assert.deepEqual(composePush('Shed', { reason, status }, 'SILENT'), {
      tagName: 'Shed',
      status,
      title,
      body,
      channel: 'silent',
      sound: null,
    });
    assert.equal(composePush('Shed', { reason, status }, 'OFF'), null);
  }
  assert.equal(composeTestPush('OFF'), null);
});

test('names are trimmed, counted in characters, and one line of text', () => {
  const name = text => tagRenameSchema.safeParse({ name: text }).data?.name;
  assert.equal(name('  Back door\n'), 'Back door');
  assert.equal(name('🚪'.repeat(40)), '🚪'.repeat(40));
  for (const bad of ['', ' \t', 'x'.repeat(41), 'a\0b', 'a\nb', '\ud83d', 7]) {
    assert.equal(name(bad), undefined);
  }
});

test('typed IDs and emails match whatever their case and spacing', () => {
  assert.equal(tagMatchKey(' ab3d – 7k-c '), 'AB3D7KC');
  const typed = { email: ' Sam@Example.COM ', password: ' spaces stay ' };
  assert.deepEqual(signUpSchema.parse(typed), {
    email: 'sam@example.com',
    password: ' spaces stay ',
  });
});
