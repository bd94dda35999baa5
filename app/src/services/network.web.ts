export function watchNetwork(onChange: (isUp: boolean) => void): () => void {
  const watching = new AbortController();
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report, { signal: watching.signal });
  window.addEventListener('offline', report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
