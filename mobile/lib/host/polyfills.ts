import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
// Expo installs its own globals when it loads, so it must come before they are replaced.
import 'expo';
import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, from which ids take their random part.
globalThis.crypto = { getRandomValues } as Crypto;

// Expo's decoder knows only UTF-8, whereas Excel and Outlook save Windows-1252 and UTF-16.
globalThis.TextDecoder = TextDecoder as typeof globalThis.TextDecoder;
