import { expect, test } from 'vitest';
import { isNonsense, mended } from './page-text';

test.each([
  ['f ¨ur die S¨agerei am ¨Olberg', 'für die Sägerei am Ölberg'],
  ['fu¨r Mu¨ller', 'für Müller'],
  ['la for ˆet, d´ebardage, fa¸con, maˆıtre', 'la forêt, débardage, façon, maître'],
  ['K A U F V E R T R A G\nKlasse A B oder C', 'KAUFVERTRAG\nKlasse A B oder C'],
  ['un sous-\ntraitant, Zaugg-\nLüthi', 'un sous-\ntraitant, Zaugg-\nLüthi\nsous-traitant\nZaugg-Lüthi'],
])('%j is read as %j', (page, text) => {
  expect(mended(page)).toBe(text);
});

test.each([
  ['*HPHLQGH\u0003HUODXEW', true],
  ['\uf044\uf069\uf065 \uf047\uf065', true],
  ['!"#$ %&\'() *+,!" #$%&( )*+"#', true],
  ['LH HPHLQGH HUODXEW GHQ ROVFKODJ LP HELHW KUXPPHQDFNHU', true],
  ['Die Gemeinde erlaubt den Holzschlag im Schutzwald.', false],
  ['Name ........................ Total 12.50 / 4.00', false],
  ['', false],
])('%j is nonsense: %s', (text, nonsense) => {
  expect(isNonsense(text)).toBe(nonsense);
});
