export * from './envelope';
export * from './keyId';
export * from './plaintext';
export * from './primitives';
export * from './webCrypto';
