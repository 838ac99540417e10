const listeners = new Set();
let isConnected = true;

module.exports = {
  configure(settings) {
    module.exports.settings = settings;
  },
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
  fetch: async () => ({ isConnected }),
  setConnected(connected) {
    isConnected = connected;
    listeners.forEach((listener) => listener({ isConnected }));
  },
};
