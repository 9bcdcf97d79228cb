import { getRandomValues } from 'expo-crypto';

// nanoid and @noble/hashes expect the web's `crypto`, which Hermes lacks.
globalThis.crypto ??= { getRandomValues } as Crypto;
