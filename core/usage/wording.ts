import { starterName } from '../locales/starters';
import type { Translate } from '../locales/phrase';
import type { Wording } from '../locales/wording';
import type { Resource } from './resource';

export const resourceName = (t: Translate, resource: Pick<Resource, 'code' | 'name'> | null | undefined): string =>
  resource ? [resource.code, starterName(t, resource.name)].filter(Boolean).join(' ') : '';

/** Such as "6.5 h". */
export const quantityText = ({ t, format }: Wording, quantity: number, unit = ''): string =>
  `${format.number(quantity, 3)}\u00a0${starterName(t, unit)}`;
