import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Cipher } from '../../src/lib/records/engine/sealed-files';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** AES-256-GCM from node:crypto, in the layout that expo-crypto produces. */
export const nodeCipher: Cipher = {
  generateKey: async () => randomBytes(32).toString('hex'),
  async seal(plaintext, key, context) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'hex'), nonce);
    cipher.setAAD(Buffer.from(context));
    return new Uint8Array(
      Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
    );
  },
  async open(sealed, key, context) {
    const decipher = createDecipheriv(
      'aes-256-gcm',
      Buffer.from(key, 'hex'),
      sealed.subarray(0, NONCE_BYTES),
    );
    decipher.setAAD(Buffer.from(context)).setAuthTag(sealed.subarray(-TAG_BYTES));
    const ciphertext = sealed.subarray(NONCE_BYTES, -TAG_BYTES);
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  },
};
