import { defineEntity } from '../records/entity';
import { listedNameRules, type ListedName } from './listed-name';

export type Species = ListedName;
declare module '../records/types' {
  interface Records {
    species: Species;
  }
}

export const species = defineEntity('species', listedNameRules);

/** Of the species that a company starts with. */
const SCIENTIFIC_NAMES: ReadonlyMap<string, string> = new Map([
  ['Spruce', 'Picea abies'],
  ['Silver fir', 'Abies alba'],
  ['Larch', 'Larix decidua'],
  ['Scots pine', 'Pinus sylvestris'],
  ['Douglas fir', 'Pseudotsuga menziesii'],
  ['Stone pine', 'Pinus cembra'],
  ['Beech', 'Fagus sylvatica'],
  ['Oak', 'Quercus spp.'],
  ['Ash', 'Fraxinus excelsior'],
  ['Maple', 'Acer spp.'],
  ['Chestnut', 'Castanea sativa'],
]);

export function scientificNameOf({ name, formerNames, scientificName }: Species): string | undefined {
  const known = [name, ...(formerNames ?? [])].map((recorded) => SCIENTIFIC_NAMES.get(recorded));
  return scientificName || known.find(Boolean);
}
