const GROUPED = /^[+-]?\d{1,3}(['’`´\s]\d{3})+([.,]\d*)?$/;
const PLAIN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;

/** `12,500` is twelve and a half to some, and twelve thousand five hundred to others. */
export const isAmbiguous = (typed: string): boolean => /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/.test(typed.trim());

/** Reads a number as Swiss people type it: `1,2`, `1.2`, `1'250.50`, `80.–`. Empty is `null`; anything else, NaN. */
export function readNumber(typed: string): number | null {
  const text = typed.trim().replace(/[.,][-–]$/, '');
  if (text === '') return null;
  if (!PLAIN.test(text) && !GROUPED.test(text)) return NaN;
  return Number(text.replace(/['’`´\s]/g, '').replace(',', '.'));
}
