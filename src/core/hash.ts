import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** 96 bits, as hex, that stand for these values on every device. */
export const hashOf = (...values: unknown[]): string =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify(values))).subarray(0, 12));
