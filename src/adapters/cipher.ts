import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomBytes,
} from 'expo-crypto';
import { v4 as createUuidV4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** AES-256-GCM. Keys and ciphertexts are base64; `decryptText` rejects a corrupt ciphertext. */
export interface Cipher {
  generateUuid: () => string;
  generateKey: () => Promise<string>;
  encryptText: (key: string, plaintext: string) => Promise<string>;
  decryptText: (key: string, ciphertext: string) => Promise<string>;
}

export const deviceCipher: Cipher = {
  // Hermes has no global crypto, which uuid would use by default.
  generateUuid: () => createUuidV4({ random: getRandomBytes(UUID_BYTE_COUNT) }),
  async generateKey() {
    return (await AESEncryptionKey.generate()).encoded('base64');
  },
  async encryptText(key, plaintext) {
    const aesKey = await AESEncryptionKey.import(key, 'base64');
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), aesKey);
    return sealedData.combined('base64');
  },
  async decryptText(key, ciphertext) {
    const aesKey = await AESEncryptionKey.import(key, 'base64');
    return new TextDecoder().decode(
      await aesDecryptAsync(AESSealedData.fromCombined(ciphertext), aesKey),
    );
  },
};
