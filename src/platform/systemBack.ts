/** React Navigation already answers a phone's back button and swipe. */
export function followSystemBack(_: { canGoBack(): boolean; goBack(): void }) {
  return () => {};
}
