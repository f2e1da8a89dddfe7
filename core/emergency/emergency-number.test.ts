import { expect, test } from 'vitest';
import { starterEmergencyNumbers } from '../company/starters';
import { inCallOrder } from './emergency-number';
import { callUrl } from '../addresses/phone';

test('a short number is dialled as it is, and a long one without its spacing', () => {
  expect(['144', '1414', '079 555 01 02', '+41 (0)33 555-01-02'].map(callUrl)).toEqual([
    'tel:144',
    'tel:1414',
    'tel:0795550102',
    'tel:+41335550102',
  ]);
});

test('a company starts with the national numbers, ahead of any it adds; in Valais 144 sends the helicopter', () => {
  const numbers = (canton) =>
    inCallOrder([{ number: '079' }, ...starterEmergencyNumbers(canton)]).map(({ number }) => number);
  expect(numbers('BE')).toEqual(['144', '1414', '112', '117', '118', '145', '079']);
  expect(numbers('VS')[1]).toBe('144');
});
