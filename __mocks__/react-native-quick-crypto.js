// The library's src/subtle.ts and src/random.ts follow Node's Web Crypto, on the same OpenSSL.
const { getRandomValues, subtle } = require('node:crypto');

module.exports = { Buffer: require('node:buffer').Buffer, getRandomValues, subtle };
