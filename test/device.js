/** The phone under the native mocks. A test replaces a hook to make storage fail. */
const device = {
  reset() {
    Object.assign(device, {
      disk: new Map(),
      keychain: new Map(),
      beforeRead() {},
      beforeWrite() {},
      backendUrl: undefined,
    });
  },
};
device.reset();

module.exports = { device };
