/** Has the browser ask before a reload or a closing tab, until the result is called. */
export function warnBeforeUnload() {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
