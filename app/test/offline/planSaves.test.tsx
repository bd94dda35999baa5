import { screen, waitFor } from '@testing-library/react-native';
import {
  createPlan,
  refreshHousehold,
  renameTag,
  resolvePlanConflict,
  savePlan,
  selectPlan,
  selectPlanSync,
} from '../../src/store';
import { moveIn, untilQueueIsEmpty } from '../support/home';
import { phone, server, setUpPhoneTests } from '../support/phone';
import { radio } from '../support/radio';

setUpPhoneTests();

const walls = (count: number) =>
  Array.from({ length: count }, (_, y) => ({
    id: `w${y}`,
    kind: 'WALL' as const,
    x1: 0,
    y1: y,
    x2: 5,
    y2: y,
  }));

async function withPlan() {
  const home = await moveIn();
  const { id, version, name } = await phone.dispatch(
    createPlan({ name: 'Ground floor' }),
  );
  const draft = (count: number, placements = []) => ({
    version,
    name,
    shapes: walls(count),
    placements,
  });
  return {
    ...home,
    id,
    /** Always from the version that the plan was created with, as an editor left open does. */
    save: (count: number, placements?) =>
      phone.dispatch(savePlan(id, draft(count, placements))),
    saveElsewhere: async (count: number) => {
      const [current] = await home.account.request('GET', '/plans');
      await home.account.request('PUT', `/plans/${id}`, {
        ...draft(count),
        version: current.version,
      });
    },
    onServer: async () =>
      (await home.account.request('GET', '/plans')).find(
        plan => plan.id === id,
      ),
  };
}

test('saves of one plan do not conflict with each other, offline or after it', async () => {
  const { id, save, onServer } = await withPlan();
  await phone.goOffline();
  await save(1);
  await save(2);
  await phone.restart();
  expect(selectPlan(phone.state, id)?.shapes).toHaveLength(2);

  await phone.goOnline();
  await untilQueueIsEmpty();
  expect((await onServer()).shapes).toEqual(walls(2));

  expect(await save(3)).toBe('saved');
  expect((await onServer()).shapes).toEqual(walls(3));
});

test('a save that timed out but was applied is not a conflict with itself', async () => {
  const { door, save, onServer } = await withPlan();
  await server.addFault({
    method: 'PUT',
    path: '/plans',
    applied: true,
    latencyMs: 2000,
    times: 1,
  });
  radio.timesOutEarly = ({ method }) => method === 'put';

  expect(await save(1, [{ tagId: door.id, x: 1.5, y: 2 }])).toBe('queued');
  radio.reset();
  await waitFor(async () => expect((await onServer()).shapes).toHaveLength(1));

  expect(await save(2)).toBe('saved');
  expect((await onServer()).shapes).toEqual(walls(2));
});

test('another phone’s save between two of ours is still a conflict', async () => {
  const { save, saveElsewhere } = await withPlan();
  expect(await save(1)).toBe('saved');
  await saveElsewhere(9);
  await phone.dispatch(refreshHousehold());

  expect(await save(2)).toBe('conflict');
});

test.each([
  ['mine', 2],
  ['server', 9],
] as const)(
  'a conflict waits for the choice without blocking other writes: keep %s',
  async (keep, count) => {
    const { account, door, id, save, saveElsewhere, onServer } =
      await withPlan();
    await phone.goOffline();
    await save(1);
    await save(2);
    await phone.dispatch(renameTag(door.id, 'Garden door'));
    await saveElsewhere(9);

    await phone.goOnline();
    await waitFor(async () =>
      expect(await account.request('GET', '/tags')).toContainEqual(
        expect.objectContaining({ name: 'Garden door' }),
      ),
    );
    await phone.restart();
    await phone.untilLive();
    await screen.findByText('“Ground floor” was also changed on another phone');
    expect(selectPlan(phone.state, id)?.shapes).toHaveLength(2);
    expect((await onServer()).shapes).toHaveLength(9);

    await phone.dispatch(resolvePlanConflict(id, keep));

    expect(selectPlanSync(phone.state, id)).toBe('saved');
    expect(selectPlan(phone.state, id)?.shapes).toEqual(walls(count));
    expect((await onServer()).shapes).toEqual(walls(count));
  },
);

test('a tag removed meanwhile loses its placement, and the drawing is kept', async () => {
  const { account, door, window, save, onServer } = await withPlan();
  const kept = { tagId: window.id, x: 3, y: 4 };
  await phone.goOffline();
  await save(4, [{ tagId: door.id, x: 1, y: 2 }, kept]);
  await account.request('DELETE', `/tags/${door.id}`);

  await phone.goOnline();
  await untilQueueIsEmpty();

  expect(await onServer()).toMatchObject({
    shapes: walls(4),
    placements: [kept],
  });
  expect(phone.state.pendingWrites.refusals).toEqual([]);
});

test('a tag placed offline leaves its other plan at once, as it will on the server', async () => {
  const { door, id, save, onServer } = await withPlan();
  const placements = [{ tagId: door.id, x: 1, y: 2 }];
  await save(1, placements);
  const upstairs = await phone.dispatch(createPlan({ name: 'Upstairs' }));
  await phone.goOffline();

  await phone.dispatch(savePlan(upstairs.id, { ...upstairs, placements }));
  expect(selectPlan(phone.state, id)?.placements).toEqual([]);

  await phone.goOnline();
  await untilQueueIsEmpty();
  expect(selectPlan(phone.state, id)?.placements).toEqual([]);
  expect((await onServer()).placements).toEqual([]);
});

test('a save of a plan that was deleted elsewhere is reported', async () => {
  const { account, id, save } = await withPlan();
  await phone.goOffline();
  await save(1);
  await account.request('DELETE', `/plans/${id}`);

  await phone.goOnline();

  await screen.findByText(
    'The plan “Ground floor” was not saved. It was deleted.',
  );
  await untilQueueIsEmpty();
});
