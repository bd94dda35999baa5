import { composeTestPush } from '@sensor-alert/contract';
import { memoryDisk } from './memoryDisk';
import { change, changes, pass, scriptedStream } from './scriptedStream';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function connected(overrides = {}) {
  const stream = await scriptedStream(overrides);
  await stream.accept();
  return stream;
}

async function reconnect(stream, lastSeq = 0) {
  stream.close();
  await stream.nextAttempt();
  await stream.accept(lastSeq);
}

const slowly = () => new Promise(resolve => setTimeout(resolve, 100));

test('shows, then saves the cursor, then acknowledges', async () => {
  const disk = memoryDisk();
  const stream = await connected({ disk });
  stream.beforeShow = slowly;
  const write = jest.spyOn(disk, 'write').mockImplementation(slowly);
  const progress = () => [stream.shown, write.mock.calls.length, stream.acks()];

  await stream.deliver([change(1)]);
  expect(progress()).toEqual([[], 0, []]);
  await pass(100);
  expect(progress()).toEqual([[['e1']], 1, []]);
  await pass(100);
  expect(stream.acks()).toEqual([1]);
});

test('a push that failed to show is not acknowledged, nor any after it', async () => {
  const stream = await connected();
  stream.beforeShow = () => slowly().then(() => Promise.reject(new Error()));
  await stream.deliver([change(1)]);
  stream.beforeShow = async () => {};
  await stream.deliver([change(2)]);
  await pass(100);
  expect([stream.shown, stream.acks()]).toEqual([[], []]);

  await stream.nextAttempt();
  await stream.accept(2);
  await stream.deliver(changes(1, 2));
  expect([stream.shown, stream.acks()]).toEqual([[['e1', 'e2']], [2]]);
});

test('a push that comes live and again in a replay is shown once', async () => {
  const stream = await connected();
  stream.beforeShow = () => new Promise(resolve => setTimeout(resolve, 5000));
  await stream.deliver([change(1)]);
  await stream.deliver([change(2)]);
  await reconnect(stream, 3);
  await stream.deliver(changes(1, 3));
  await pass(15_000);

  expect(stream.shown.flat()).toEqual(['e1', 'e2', 'e3']);
  expect(stream.acks()).toEqual([3]);
});

test('the cursor outlives the app, also after a long backlog', async () => {
  const first = await connected();
  await first.deliver(changes(1, 1000));
  first.gateway.stop();

  const restarted = await connected({ disk: first.disk });
  await restarted.deliver(changes(1, 1001));
  expect(restarted.shown).toEqual([['e1001']]);
});

test.each([
  ['below', 6],
  ['already past', 30],
])(
  'a server restored from a backup, %s the cursor, is still heard',
  async (_, lastSeq) => {
    const stream = await connected();
    await stream.deliver(changes(1, 20));
    await reconnect(stream, lastSeq);
    await stream.deliver([...changes(4, 5), change(6, 'new')]);

    expect(stream.shown.at(-1)).toEqual(['new']);
  },
);

test('a failing disk costs no alert and repeats none', async () => {
  const fail = () => Promise.reject(new Error('Disk full'));
  const disk = { ...memoryDisk(), read: fail, write: fail };
  const stream = await connected({ disk });
  await stream.deliver([change(1)]);
  await reconnect(stream, 2);
  await stream.deliver(changes(1, 2));

  expect(stream.shown).toEqual([['e1'], ['e2']]);
});

test('a backlog in several frames is shown as one', async () => {
  const stream = await connected();
  await stream.deliver(changes(1, 100), true);
  await stream.deliver(changes(101, 200), true);
  expect(stream.acks()).toEqual([]);
  await stream.deliver(changes(201, 202));

  expect(stream.shown.map(batch => batch.length)).toEqual([202]);
  expect(stream.acks()).toEqual([202]);
});

test('a backlog whose last frame never comes is shown at the next ping', async () => {
  const stream = await connected();
  await stream.deliver(changes(1, 100), true);
  await stream.receive({ type: 'ping' });

  expect(stream.acks()).toEqual([100]);
});

test('Off withdraws what waits, even if it ends at once', async () => {
  const stream = await connected();
  stream.beforeShow = slowly;
  await stream.deliver([change(1)]);
  await stream.deliver([change(2)]);
  await stream.deliver([change(3)], true);
  await stream.receive({ type: 'mode', user: { alertMode: 'OFF' } });
  await stream.receive({ type: 'mode', user: { alertMode: 'ALERT' } });
  await stream.deliver([{ ...change(4), push: null }, change(5)]);
  await pass(1000);

  expect(stream.shown).toEqual([['e1'], ['e5']]);
  expect(stream.acks()).toEqual([1, 5]);
});

test('two tabs show a push and a test once between them', async () => {
  const disk = memoryDisk();
  const tabs = [await connected({ disk }), await connected({ disk })];
  const test = { type: 'test', push: composeTestPush('SAFE'), id: 1 };
  for (const tab of tabs) {
    await tab.deliver([change(1)]);
    await tab.receive(test);
  }
  expect(tabs.map(tab => tab.shown.length)).toEqual([2, 0]);
  expect(tabs.map(tab => tab.acks())).toEqual([[1], [1]]);

  await pass(10_000);
  await tabs[1].receive(test);
  expect(tabs[1].shown).toHaveLength(1);
});
