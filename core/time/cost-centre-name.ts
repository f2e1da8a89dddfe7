import type { Translate } from '../locales/phrase';
import { starterName } from '../locales/starters';
import type { CostCentre } from './cost-centre';

export const costCentreName = (t: Translate, centre: Pick<CostCentre, 'code' | 'name'> | null | undefined): string =>
  centre ? `${centre.code} ${starterName(t, centre.name)}` : '';
