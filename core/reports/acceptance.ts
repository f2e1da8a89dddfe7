import { z } from 'zod';
import { date, fileKey, name } from '../records/fields';
import { parseRecord, type Values } from '../records/parse';
import { RuleError } from '../records/problem';

export const MAX_ACCEPTANCE_PHOTOS = 20;

/** What an acceptance report must say. It is no record: only its PDF is kept. */
const schema = z.object({
  date: date,
  customer: name,
  contractor: name,
  findings: name,
  photoKeys: z.array(fileKey).max(MAX_ACCEPTANCE_PHOTOS),
  signatureKey: fileKey,
});

export type Acceptance = z.output<typeof schema>;

/** Throws a `RuleError` that names each field at fault. */
export function parseAcceptance(input: Values): Acceptance {
  const parsed = parseRecord({ schema, defaulted: [] }, input);
  if (parsed.problems) throw new RuleError(parsed.problems);
  return parsed.values as Acceptance;
}
