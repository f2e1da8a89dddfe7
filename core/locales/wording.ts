import type { Format } from './format';
import type { Translate } from './phrase';

/** A language, and the way in which numbers and dates are written. */
export interface Wording {
  t: Translate;
  format: Format;
}
