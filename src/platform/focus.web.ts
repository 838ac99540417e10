export function moveFocusTo(node: HTMLElement) {
  node.tabIndex = -1;
  node.focus({ preventScroll: true });
}
