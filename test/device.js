/** The phone under the native mocks. A test replaces a hook to make storage fail. */
const device = {
  reset() {
    Object.assign(device, {
      disk: new Map(),
      keychain: new Map(),
      beforeRead() {},
      beforeWrite() {},
      backendUrl: undefined,
      google: {},
      notifications: { scheduled: new Map() },
      /** The file that the person picks. With none, they close the picker. */
      picked: undefined,
    });
  },
};
device.reset();

module.exports = { device };
