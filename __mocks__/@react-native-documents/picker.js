// Follows src/pick.ts and ios/swift/FileOperations.swift in the library.
const errors = require('../../node_modules/@react-native-documents/picker/src/errors');
const { device } = require('../../test/device');

const COPY = '/caches/a folder/picked';

module.exports = {
  ...errors,
  async pick() {
    const { size = device.picked.bytes?.length ?? null } =
      device.picked ?? (await closed());
    return [{ uri: 'content://drive/1', size }];
  },
  // A failure is an answer, and not a rejection.
  async keepLocalCopy() {
    if (!device.picked.bytes) {
      return [{ status: 'error', copyError: 'The drive is offline' }];
    }
    device.disk.set(COPY, device.picked.bytes);
    return [{ status: 'success', localUri: encodeURI(`file://${COPY}`) }];
  },
};

// On iOS it is no Error.
const closed = () => Promise.reject({ code: errors.errorCodes.OPERATION_CANCELED });
