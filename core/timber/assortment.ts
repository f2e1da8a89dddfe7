import { defineEntity } from '../records/entity';
import { listedNameRules, type ListedName } from './listed-name';

export type Assortment = ListedName;
declare module '../records/types' {
  interface Records {
    assortment: Assortment;
  }
}

export const assortment = defineEntity('assortment', listedNameRules);
