/** Only a browser has a page that can be reloaded or closed. */
export function warnBeforeUnload(): (() => void) | undefined {
  return undefined;
}
