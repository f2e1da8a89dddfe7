import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, from which ids take their random part.
globalThis.crypto = { getRandomValues } as Crypto;
