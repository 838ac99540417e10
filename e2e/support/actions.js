const exactly = (name) => ({ name, exact: typeof name === 'string' });

const control = (page, name, role = 'button') => page.getByRole(role, exactly(name));

const tap = (page, name, role) => control(page, name, role).click();

/** Waits until the text is on screen. */
const see = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

async function signIn(page) {
  await tap(page, /18 or older/, 'checkbox');
  await tap(page, 'Continue with Google');
  await control(page, 'Continue with Google').waitFor({ state: 'detached' });
}

module.exports = { control, see, signIn, tap };
