import { vocabulary } from '../text';

/** The labels that files have fixed words for. Any other is kept as it is written. */
export const knownLabel = vocabulary({
  Mobile: 'mobile, cell, iphone',
  Work: 'work',
  Home: 'home',
  Fax: 'fax, home fax, work fax, other fax',
  Pager: 'pager',
  Main: 'main',
});

/** Google marks the preferred value with a star, and Apple wraps its own labels in `_$!<…>!$_`. */
export function labelFrom(written: string): string {
  const label = written.replace(/^\* /, '').replace(/^_\$!<(.*)>!\$_$/, '$1');
  return label === written ? label : (knownLabel(label) ?? label);
}
