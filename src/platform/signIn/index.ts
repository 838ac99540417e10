import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { PlainError } from '@/utils/errors';

import settings from '../settings.json';
import type { IdentityProvider } from './types';

export const identity: IdentityProvider = {
  async getIdToken({ googleClientId }) {
    // Required here so that Metro leaves the module out of a release build.
    if (__DEV__ && !googleClientId) {
      return (require('./local') as typeof import('./local')).localIdToken();
    }
    GoogleSignin.configure({
      webClientId: googleClientId,
      iosClientId: settings.googleIosClientId,
    });
    await GoogleSignin.hasPlayServices().catch(() => {
      throw new PlainError(
        'Signing in needs Google Play services. Install or update them, then try again.'
      );
    });
    const response = await GoogleSignin.signIn();
    return response.type === 'success' ? response.data.idToken : null;
  },
  forget() {
    // Android refuses to sign out until this has run, and would then skip the account chooser.
    GoogleSignin.configure({ iosClientId: settings.googleIosClientId });
    return GoogleSignin.signOut();
  },
};
