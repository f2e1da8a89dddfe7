import type { Problem } from '../records/problem';
import { LIMITS, MB } from '../wire/limits';

export function findSizeProblem(bytes: number): Problem | undefined {
  if (bytes === 0) return { code: 'file_empty' };
  return bytes > LIMITS.fileBytes ? { code: 'file_too_large', max: LIMITS.fileBytes / MB } : undefined;
}
