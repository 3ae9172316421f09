import '../../support/seed-properties';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    // Synchronous, because fake timers would let a query time out during thread-pool work.
    digest: async (_algorithm, bytes) =>
      new Uint8Array(createHash('sha256').update(bytes).digest()).buffer,
    randomUUID,
  };
});
jest.mock('@/lib/records/aes-cipher', () => ({
  aesCipher: jest.requireActual('../../support/node-cipher').nodeCipher,
}));
jest.mock('expo-audio', () => jest.requireActual('./fake-audio'));
