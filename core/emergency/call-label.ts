import type { Translate } from '../locales/phrase';
import { starterName } from '../locales/starters';
import type { EmergencyNumber } from './emergency-number';

/** The air rescue that a company starts with is Rega, except in Valais, where its number is 144. */
export const callLabel = (t: Translate, { label, number }: Pick<EmergencyNumber, 'label' | 'number'>): string =>
  number === '1414' && label === 'Air rescue' ? 'Rega' : starterName(t, label);
