import fc from 'fast-check';

const SEEDED = { seed: 20270106, numRuns: 200 };
export const SHEET = { width: 30, height: 40 };
export const EXTENT = { x: 0, y: 0, ...SHEET };

/** In hundredths: spread evenly, where `fc.double` would crowd round zero. */
export const numberFrom = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);

export const pointWithin = (min: number, max: number) =>
  fc.record({ x: numberFrom(min, max), y: numberFrom(min, max) });

export const holds = (...property) =>
  fc.assert(fc.property(...property), SEEDED);
