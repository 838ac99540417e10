export function keepAwake() {
  // A browser may refuse, or have no such lock. The timer works without it.
  const request = () => navigator.wakeLock?.request('screen').catch(() => undefined);
  let lock = request();
  // The browser lets go whenever the page is hidden.
  const renew = () => {
    if (!document.hidden) lock = request();
  };
  document.addEventListener('visibilitychange', renew);
  return () => {
    document.removeEventListener('visibilitychange', renew);
    void lock?.then((held) => held?.release());
  };
}
