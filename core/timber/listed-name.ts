import { z } from 'zod';
import { name } from '../records/fields';

/** An entry of a list to choose from. Stacks and stems store the name, so a change of the list leaves them alone. */
export const listedName = { name, position: z.number().nullish() };
