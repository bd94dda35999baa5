import type { Account } from '../support/standIn';

export const wall = (x1, y1, x2, y2) => ({ kind: 'WALL', x1, y1, x2, y2 });
export const room = (x1, y1, x2, y2) => ({ kind: 'ROOM', x1, y1, x2, y2 });

/** Short walls and small rooms, spread over the whole sheet. */
export const manyShapes = (count: number) =>
  Array.from({ length: count }, (_, index) => {
    const [x, y] = [(index * 7) % 29, (index * 11) % 37];
    return index % 4 === 0
      ? room(x, y, x + 2, y + 3)
      : wall(x, y, x + (index % 2) * 2, y + (index % 3 || 2));
  });

/** Saves a plan as the household's other phone. */
export const storeDrawing = (account: Account, plan, shapes, placements = []) =>
  account.request('PUT', `/plans/${plan.id}`, {
    version: plan.version,
    name: plan.name,
    shapes: shapes.map((shape, index) => ({ id: `s${index}`, ...shape })),
    placements,
  });

export async function storePlan(
  account: Account,
  name: string,
  shapes = [],
  placements = [],
) {
  const plan = await account.request('POST', '/plans', { name });
  return storeDrawing(account, plan, shapes, placements);
}

/** The server's copy of the first plan, without the shapes' random IDs. */
export async function storedDrawing(account: Account) {
  const [{ shapes, placements }] = await account.request('GET', '/plans');
  return {
    shapes: shapes.map(({ kind, x1, y1, x2, y2 }) => ({
      kind,
      x1,
      y1,
      x2,
      y2,
    })),
    placements,
  };
}
