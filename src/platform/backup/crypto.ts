// Hermes has no Web Crypto and no random source, and no JIT to derive a key with. This is native.
import { Buffer } from 'react-native-quick-crypto';

export { getRandomValues, subtle } from 'react-native-quick-crypto';

export const toBytes = (text: string): Uint8Array => Buffer.from(text, 'utf8');
export const toText = (bytes: ArrayBuffer) => Buffer.from(bytes).toString('utf8');
