import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { navigator } from '../../src/navigation/openTag';
import { fillIn, openTab, phone, server, tap } from '../support/phone';
import { storePlan, wall } from './storedPlans';

// The editor fits a 30 by 40 sheet in this with a margin of 16, at 10 points a unit.
const layout = { width: 332, height: 432 };
const onScreen = (x: number, y: number) => ({ x: 16 + x * 10, y: 16 + y * 10 });

export const hidden = { includeHiddenElements: true };

/** Jest lays nothing out, so the test tells the canvas its size. */
export async function layOutCanvas() {
  const canvas = await screen.findByTestId('plan-canvas');
  fireEvent(canvas, 'layout', { nativeEvent: { layout } });
  await act(async () => {});
}

export const onCanvas = () => within(screen.getByTestId('plan-canvas'));

export const shownWalls = () => onCanvas().getByTestId('walls', hidden).props.d;

/** Plays a gesture's events as the native side sends them. */
export async function perform(testID: string, first, ...updates) {
  const gesture = createGestureController(testID);
  await act(async () => gesture.begin(first));
  await act(async () => gesture.activate(updates[0] ?? first));
  for (const update of updates) {
    await act(async () => gesture.update(update));
  }
  await act(async () => gesture.end(updates.at(-1) ?? first));
}

export const drag = (x1, y1, x2, y2, numberOfPointers = 1) =>
  perform(
    'plan-pan',
    onScreen(x1, y1),
    onScreen((x1 + x2) / 2, (y1 + y2) / 2),
    { ...onScreen(x2, y2), numberOfPointers },
  );

export const touch = (x, y) => perform('plan-tap', onScreen(x, y));

export async function hold(x, y) {
  const pan = createGestureController('plan-pan');
  await act(async () => pan.begin(onScreen(x, y)));
  await perform('plan-hold', onScreen(x, y));
  await act(async () => pan.fail());
}

export async function startPlan(name: string) {
  await openTab('Floor plans');
  await tap('Add floor plan');
  await fillIn('Name', name);
  await tap('Create');
  await layOutCanvas();
}

export async function edit() {
  await tap('Edit');
  await layOutCanvas();
  await tap('Wall', 'radio');
}

export async function placeTag(name: string, x: number, y: number) {
  await tap('Place tag', 'radio');
  await tap(`Place ${name}`);
  await touch(x, y);
}

export const goBack = () => act(async () => navigator.goBack());

export const FIRST_WALL = wall(1, 1, 9, 1);

/** Signs in and edits "House", which has Back door at 20, 20. */
export async function editHouse(shapes = [FIRST_WALL]) {
  const account = await server.createAccount();
  const door = await account.fitTag('Back door');
  const placement = { tagId: door.id, x: 20, y: 20 };
  const plan = await storePlan(account, 'House', shapes, [placement]);
  await phone.signIn(account);
  await openTab('Floor plans');
  await tap(/^House/);
  await edit();
  return { account, door, plan, placement };
}
