import {
  createCipheriv,
  createDecipheriv,
  randomBytes,
  randomFillSync,
  randomUUID,
} from 'node:crypto';
import { standIn } from './native';

// Hermes has none, so the app must bring its own.
delete globalThis.crypto;

standIn('ExpoCrypto', { getRandomValues: (array) => randomFillSync(array), randomUUID });

const bytesOf = (input) =>
  typeof input === 'string' ? Buffer.from(input, 'base64') : Buffer.from(input);

class EncryptionKey {
  static async import(input, encoding) {
    return Object.assign(new EncryptionKey(), { secret: Buffer.from(input, encoding) });
  }
}

/** A 12-byte nonce, the ciphertext and a 16-byte tag, as on both systems. */
class SealedData {
  static fromCombined(combined) {
    return Object.assign(new SealedData(), { bytes: bytesOf(combined) });
  }
  async combined() {
    return new Uint8Array(this.bytes);
  }
}

standIn('ExpoCryptoAES', {
  EncryptionKey,
  SealedData,
  async encryptAsync(plaintext, { secret }, { nonce, additionalData }) {
    const iv = typeof nonce === 'string' ? bytesOf(nonce) : randomBytes(12);
    const cipher = createCipheriv(`aes-${secret.length * 8}-gcm`, secret, iv);
    if (additionalData) cipher.setAAD(bytesOf(additionalData));
    const parts = [iv, cipher.update(bytesOf(plaintext)), cipher.final(), cipher.getAuthTag()];
    return SealedData.fromCombined(Buffer.concat(parts));
  },
  async decryptAsync({ bytes }, { secret }, { additionalData }) {
    const cipher = createDecipheriv(`aes-${secret.length * 8}-gcm`, secret, bytes.subarray(0, 12));
    if (additionalData) cipher.setAAD(bytesOf(additionalData));
    cipher.setAuthTag(bytes.subarray(-16));
    return new Uint8Array(Buffer.concat([cipher.update(bytes.subarray(12, -16)), cipher.final()]));
  },
});
