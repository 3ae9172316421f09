import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { Cipher } from './engine/sealed-files';

const importKey = (key: string) => AESEncryptionKey.import(key, 'hex');
const createOptions = (context: string) => ({ additionalData: new TextEncoder().encode(context) });

/** AES-256-GCM. A sealed value is a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export const aesCipher: Cipher = {
  async generateKey() {
    return (await AESEncryptionKey.generate()).encoded('hex');
  },
  async seal(plaintext, key, context) {
    const sealedData = await aesEncryptAsync(
      plaintext,
      await importKey(key),
      createOptions(context),
    );
    return new Uint8Array(await sealedData.combined());
  },
  async open(sealed, key, context) {
    const sealedData = AESSealedData.fromCombined(sealed);
    const output = await aesDecryptAsync(sealedData, await importKey(key), createOptions(context));
    // Android returns its whole output buffer, which may be longer than the plaintext.
    return output.slice(0, sealed.length - sealedData.ivSize - sealedData.tagSize);
  },
};
