import { createHash as mockCreateHash } from 'node:crypto';
import { getRandomBytesAsync } from 'expo-crypto';
import { cryptoService } from '../cryptoService';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  getRandomBytesAsync: jest.fn(async (byteCount: number) => new Uint8Array(byteCount).fill(0xfb)),
  digestStringAsync: async (algorithm: string, text: string, options: { encoding: 'base64' }) =>
    mockCreateHash(algorithm).update(text).digest(options.encoding),
}));

test('computes the PKCE challenge of RFC 7636, appendix B', async () => {
  const challenge = await cryptoService.computeSha256('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk');

  expect(challenge).toBe('E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM');
});

test('encodes 32 random bytes as base64url', async () => {
  expect(await cryptoService.generateSecret()).toBe(Buffer.alloc(32, 0xfb).toString('base64url'));
});

test('rejects when the secure random source fails', async () => {
  jest.mocked(getRandomBytesAsync).mockRejectedValueOnce(new Error('Generating random bytes has failed'));

  await expect(cryptoService.generateSecret()).rejects.toThrow('random bytes');
});
