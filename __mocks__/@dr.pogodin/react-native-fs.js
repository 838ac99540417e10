const { device } = require('../../test/device');

// As on iOS: two folders, and no file is moved over another.
module.exports = {
  CachesDirectoryPath: '/caches',
  TemporaryDirectoryPath: '/temporary/',
  async readDir(folder) {
    return [...device.disk.keys()]
      .filter((path) => path.startsWith(folder))
      .map((path) => ({ path, name: path.split('/').pop() }));
  },
  async unlink(path) {
    if (!device.disk.delete(path)) {
      throw new Error(`No such file: ${path}`);
    }
  },
  async moveFile(from, to) {
    device.beforeWrite(to);
    if (!device.disk.has(from) || device.disk.has(to)) {
      throw new Error(`Cannot move ${from} to ${to}`);
    }
    device.disk.set(to, device.disk.get(from)).delete(from);
  },
};
