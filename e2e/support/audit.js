const axe = require('axe-core');

function findLayoutFaults() {
  const top =
    [...document.querySelectorAll('[aria-modal=true]:not([aria-hidden=true] *)')].pop() ??
    document.body;
  const name = (node) =>
    (node.getAttribute('aria-label') ?? node.textContent).slice(0, 40);
  const shown = (selector) =>
    [...top.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]')
    );
  const small = shown(
    'button, input, textarea, [role=checkbox], [role=radio], [role=tab], [role=switch], [role=link]'
  ).filter((node) => Math.min(node.offsetWidth, node.offsetHeight) < 44);
  const cut = shown('[dir=auto]').filter((node) => {
    const { left, right } = node.getBoundingClientRect();
    return (
      left < -1 ||
      right > window.innerWidth + 1 ||
      node.scrollWidth > node.clientWidth + 1
    );
  });
  return [
    ...small.map((node) => `under 44 points: ${name(node)}`),
    ...cut.map((node) => `cut off: ${name(node)}`),
  ];
}

/** What axe-core finds on the screen, plus small controls and text that is cut off. */
async function audit(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`)
    ),
    ...(await page.evaluate(findLayoutFaults)),
  ];
}

module.exports = { audit };
