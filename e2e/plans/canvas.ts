import type { Page } from 'playwright-core';

export type Spot = [x: number, y: number];

const between = ([x1, y1]: Spot, [x2, y2]: Spot, share: number): Spot => [
  x1 + (x2 - x1) * share,
  y1 + (y2 - y1) * share,
];

export const wallsOf = (page: Page) =>
  page.getByTestId('plan-canvas').getByTestId('walls').first();

/** Where the browser really paints a grid point, and how many pixels a grid unit takes. */
export async function painted(page: Page, [x, y]: Spot) {
  const { a, d, e, f } = await wallsOf(page).evaluate(path => {
    const matrix = (path as SVGGraphicsElement).getScreenCTM()!;
    return { a: matrix.a, d: matrix.d, e: matrix.e, f: matrix.f };
  });
  return { spot: [a * x + e, d * y + f] as Spot, zoom: a };
}

export const spotOf = async (page: Page, gridPoint: Spot) =>
  (await painted(page, gridPoint)).spot;

/** Real touches, in pixels. */
export async function fingersOn(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', spots: Spot[]) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spots.map(([x, y], id) => ({ x, y, id })),
    });
  const fingers = {
    down: (...spots: Spot[]) => send('touchStart', spots),
    move: (...spots: Spot[]) => send('touchMove', spots),
    up: () => send('touchEnd', []),

    /** One [from, to] for each finger. */
    async slide(...strokes: [Spot, Spot][]) {
      const steps = 10;
      await fingers.down(...strokes.map(([from]) => from));
      for (let step = 1; step <= steps; step++) {
        await fingers.move(
          ...strokes.map(([from, to]) => between(from, to, step / steps)),
        );
      }
      await fingers.up();
    },
  };
  return fingers;
}

export async function dragMouse(page: Page, from: Spot, to: Spot) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 10 });
  await page.mouse.up();
}
