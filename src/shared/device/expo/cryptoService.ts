import * as Crypto from 'expo-crypto';
import type { CryptoService } from '../contracts/system';

const SECRET_BYTE_COUNT = 32;

function convertToBase64Url(base64: string): string {
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=+$/, '');
}

export const cryptoService: CryptoService = {
  generateUuid: () => Crypto.randomUUID(),

  async generateSecret() {
    // The synchronous getRandomBytes can fall back to Math.random in development builds.
    const bytes = await Crypto.getRandomBytesAsync(SECRET_BYTE_COUNT);
    return convertToBase64Url(btoa(String.fromCharCode(...bytes)));
  },

  async computeSha256(text) {
    const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text, {
      encoding: Crypto.CryptoEncoding.BASE64,
    });
    return convertToBase64Url(digest);
  },
};
