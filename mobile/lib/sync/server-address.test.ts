import { readServerAddress } from './server-address';

test.each([
  ['Forst.Example.ch', 'https://forst.example.ch'],
  [' https://forst.example.ch/app/time ', 'https://forst.example.ch'],
  ['https://example.ch/forst/', 'https://example.ch/forst'],
  ['localhost:8080', 'http://localhost:8080'],
  ['two words', undefined],
  ['', undefined],
])('the address "%s" is %s', (typed, address) => expect(readServerAddress(typed)).toBe(address));
