import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { palettes, type Palette } from './palette';

// Not `useColorScheme`, which asks at each render. If Chromium is asked before it
// has announced a change, it never does, and half the screen keeps the old colours.
let scheme = Appearance.getColorScheme();
const watchers = new Set<() => void>();

Appearance.addChangeListener(({ colorScheme }) => {
  scheme = colorScheme;
  watchers.forEach(tell => tell());
});

function watchScheme(onChange: () => void) {
  watchers.add(onChange);
  return () => watchers.delete(onChange);
}

const currentPalette = (): Palette =>
  scheme === 'dark' ? palettes.dark : palettes.light;

export const usePalette = () =>
  useSyncExternalStore(watchScheme, currentPalette);
