export const ownLayer = { willChange: 'transform' };
