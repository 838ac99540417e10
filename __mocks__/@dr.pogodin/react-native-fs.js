const { Buffer } = require('node:buffer');

const { device } = require('../../test/device');

// As on iOS: two folders, and no file is moved over another.
module.exports = {
  CachesDirectoryPath: '/caches',
  TemporaryDirectoryPath: '/temporary/',
  async readDir(folder) {
    return [...device.disk.keys()]
      .filter((path) =>
        folder === '/Library/Databases'
          ? path.endsWith('.sqlite')
          : path.startsWith(folder)
      )
      .map((path) => ({ path, name: path.split('/').pop() }));
  },
  async writeFile(path, text, encoding) {
    device.beforeWrite(path);
    device.disk.set(path, Buffer.from(text, encoding));
  },
  readFile: async (path, encoding) =>
    Buffer.from(device.disk.get(path)).toString(encoding),
  stat: async (path) => ({ size: device.disk.get(path).length }),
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
