import { localIdToken } from './local';
import type { IdentityProvider } from './types';

const loadGoogle = () =>
  new Promise((onload, onerror) =>
    document.head.append(
      Object.assign(document.createElement('script'), {
        src: 'https://accounts.google.com/gsi/client',
        onload,
        onerror,
      })
    )
  );

// In a browser, Google gives an ID token only through a button of its own making.
async function googleIdToken(clientId: string) {
  await loadGoogle();
  const dialog = Object.assign(document.createElement('dialog'), {
    ariaLabel: 'Sign in',
  });
  const slot = document.createElement('div');
  const cancel = Object.assign(document.createElement('button'), {
    textContent: 'Cancel',
    onclick: () => dialog.close(),
  });
  dialog.append(slot, cancel);
  document.body.append(dialog);
  google.accounts.id.initialize({
    client_id: clientId,
    callback: ({ credential }) => dialog.close(credential),
  });
  google.accounts.id.renderButton(slot, { type: 'standard', text: 'continue_with' });
  dialog.showModal();
  await new Promise((resolve) => dialog.addEventListener('close', resolve));
  dialog.remove();
  return dialog.returnValue || null;
}

export const identity: IdentityProvider = {
  getIdToken: ({ googleClientId }) =>
    googleClientId ? googleIdToken(googleClientId) : localIdToken(),
  // The button asks which account to use each time, so there is nothing to forget.
  forget: async () => undefined,
};
