/** One spare history entry catches the browser's Back, which then acts as a phone's does. */
export function followSystemBack(navigation: { canGoBack(): boolean; goBack(): void }) {
  const addSpare = () =>
    window.history.state?.spare || window.history.pushState({ spare: true }, '');

  function back() {
    if (window.history.state?.spare) {
      return;
    }
    if (document.querySelector('[aria-modal=true]:not([aria-hidden=true] *)')) {
      document.dispatchEvent(
        new KeyboardEvent('keydown', { key: 'Escape', bubbles: true })
      );
    } else if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      return window.history.back();
    }
    addSpare();
  }

  // A browser skips entries that were added with no tap or key.
  window.addEventListener('click', addSpare, true);
  window.addEventListener('popstate', back);
  return () => {
    window.removeEventListener('click', addSpare, true);
    window.removeEventListener('popstate', back);
  };
}
