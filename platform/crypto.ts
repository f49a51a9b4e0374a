import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytesAsync } from 'expo-crypto';

/** The asynchronous call, because the synchronous one can fall back to Math.random in development. */
export const randomHex = async (bytes: number): Promise<string> =>
  Array.from(await getRandomBytesAsync(bytes), (byte) => byte.toString(16).padStart(2, '0')).join('');

export const sha256 = (text: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
