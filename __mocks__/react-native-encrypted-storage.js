const { device } = require('../test/device');

module.exports = {
  async getItem(key) {
    device.beforeRead(key);
    return device.keychain.get(key);
  },
  async setItem(key, value) {
    device.beforeWrite(key);
    device.keychain.set(key, value);
  },
  async removeItem(key) {
    device.beforeWrite(key);
    device.keychain.delete(key);
  },
  clear: async () => device.keychain.clear(),
};
