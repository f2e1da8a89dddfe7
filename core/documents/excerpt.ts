import { fold, foldName, searchWords } from '../search/fold';

const WORDS_BEFORE = 4;
const WORDS_AFTER = 10;
const WORDS_A_STEP = 200;

export interface ExcerptPart {
  text: string;
  match: boolean;
}

/** The words around the first match of a search, with the matching ones marked. Empty if none matches. */
export function excerptOf(text: string, search: string): ExcerptPart[] {
  const terms = searchWords(fold(search));
  const matches = (piece: string): boolean => {
    const spellings = `${fold(piece)} ${foldName(piece)}`;
    return terms.some((term) => spellings.includes(term));
  };
  const words = text.match(/\S+/g) ?? [];
  // Folding word by word is slow, so long stretches are ruled out at once.
  for (let start = 0; start < words.length; start += WORDS_A_STEP) {
    const stretch = words.slice(start, start + WORDS_A_STEP);
    if (!matches(stretch.join(' '))) continue;
    const first = start + stretch.findIndex(matches);
    const [from, to] = [Math.max(0, first - WORDS_BEFORE), first + WORDS_AFTER + 1];
    const shown = [...(from > 0 ? ['…'] : []), ...words.slice(from, to), ...(to < words.length ? ['…'] : [])];
    return shown.map((word) => ({ text: word, match: matches(word) }));
  }
  return [];
}
