// Follows src/signIn/GoogleSignin.ts and Android's RNGoogleSigninModule.java in the library.
const { device } = require('../../test/device');

const refuse = (code) => Promise.reject(Object.assign(new Error(code), { code }));
const configured = (call) => async () =>
  device.google.settings ? call(device.google) : refuse('RNGoogleSignin');

module.exports = {
  GoogleSignin: {
    configure(settings) {
      device.google.settings = settings;
    },
    hasPlayServices: async () =>
      !device.google.missing || refuse('PLAY_SERVICES_NOT_AVAILABLE'),
    // The chooser shows only when no account is remembered.
    signIn: configured(async (google) => {
      google.idToken ??= await google.choose();
      return google.idToken
        ? { type: 'success', data: { idToken: google.idToken } }
        : { type: 'cancelled', data: null };
    }),
    signOut: configured((google) => (google.idToken = null)),
  },
};
