// In Chromium netinfo hears only `navigator.connection`, which can miss going offline.
export function watchNetwork(report: (online: boolean) => void) {
  const listening = new AbortController();
  const update = () => report(navigator.onLine);
  window.addEventListener('online', update, { signal: listening.signal });
  window.addEventListener('offline', update, { signal: listening.signal });
  update();
  return () => listening.abort();
}
