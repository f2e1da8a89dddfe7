import { roundedProduct } from '../numbers/decimal';
import type { CurrentName } from './listed-name';
import type { Stem } from './stem';
import type { WoodList } from './wood-list';

export type Terms = Pick<WoodList, 'roundDown' | 'barkPercent'>;

export interface Sale {
  saleVolumeM3: number;
  diameterClass: string;
}

/** WSL's HeProMo. Buyers differ, so these are only what the form offers. */
export const USUAL_BARK_PERCENT = [
  { species: 'Spruce', percent: 12 },
  { species: 'Silver fir', percent: 12 },
  { species: 'Scots pine', percent: 13 },
  { species: 'Larch', percent: 13 },
  { species: 'Beech', percent: 8 },
  { species: 'Ash', percent: 14 },
  { species: 'Maple', percent: 10 },
  { species: 'Oak', percent: 15 },
] as const;

/** Keeps 39.999999999 cm, which is 40 on paper, in class 4. */
const FLOAT_DUST = 1e-9;

export const hasTerms = ({ roundDown, barkPercent }: Terms): boolean => !!roundDown || !!barkPercent?.length;

export function diameterClassOf(underBarkCm: number): string {
  const wholeCm = Math.floor(underBarkCm + FLOAT_DUST);
  const tens = Math.min(Math.floor(wholeCm / 10), 8);
  if (tens === 0 || tens >= 4) return String(tens);
  return `${tens}${wholeCm % 10 < 5 ? 'a' : 'b'}`;
}

const meanOf = (values: readonly number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;

/** A stem by its list's terms. The volume is rounded once, at the end. */
export function saleOf(
  { species, lengthM, diametersCm }: Pick<Stem, 'species' | 'lengthM' | 'diametersCm'>,
  { roundDown, barkPercent }: Terms,
  speciesName: CurrentName,
): Sale {
  const diameterCm = roundDown ? Math.floor(meanOf(diametersCm.map(Math.floor))) : meanOf(diametersCm);
  const bark = barkPercent?.find((term) => speciesName(term.species) === speciesName(species));
  const woodShare = 1 - (bark?.percent ?? 0) / 100;
  return {
    saleVolumeM3: roundedProduct([Math.PI / 4, diameterCm / 100, diameterCm / 100, lengthM, woodShare]),
    diameterClass: diameterClassOf(diameterCm * Math.sqrt(woodShare)),
  };
}
