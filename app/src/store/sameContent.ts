const hasSameContent = (first: unknown, second: unknown) =>
  JSON.stringify(first) === JSON.stringify(second);

/** Keeps the object that is already held where nothing differs, so its row does not redraw. */
export const keepIfSame = <Item>(held: Item | undefined, received: Item) =>
  held && hasSameContent(held, received) ? held : received;

export const findById = <Item extends { id: string }>(
  items: readonly Item[],
  id: string,
) => items.find(item => item.id === id);
