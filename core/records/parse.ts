import type { z } from 'zod';
import type { Entity } from './entity';
import type { Problem } from './problem';

export type Values = Record<string, unknown>;
export type Parsed = { values: Values; problems?: undefined } | { problems: [Problem, ...Problem[]] };

/** Reads a whole record's fields. Unknown ones are left out, and defaults are filled in. */
export function parseRecord(entity: Pick<Entity, 'schema' | 'defaulted'>, input: Values): Parsed {
  for (const field of entity.defaulted) if (input[field] === null) input = { ...input, [field]: undefined };
  const result = entity.schema.safeParse(input);
  if (result.success) return { values: result.data };
  return failed(result.error.issues.map((issue) => toProblem(String(issue.path[0]), input, issue)));
}

/** Reads only the fields that are given. */
export function parsePatch(entity: Entity, input: Values): Parsed {
  const values: Values = {};
  const problems: Problem[] = [];
  for (const field in entity.fields) {
    if (input[field] === undefined) continue;
    const value = entity.defaulted.includes(field) ? (input[field] ?? undefined) : input[field];
    const result = (entity.fields[field] as z.ZodType).safeParse(value);
    if (result.success) values[field] = result.data;
    else problems.push(toProblem(field, input, result.error.issues[0]!));
  }
  return problems.length > 0 ? failed(problems) : { values };
}

const failed = (problems: Problem[]): Parsed => ({ problems: problems as [Problem, ...Problem[]] });

function toProblem(field: string, input: Values, issue: z.core.$ZodIssue): Problem {
  const value = input[field];
  if (value === undefined || value === null || value === '') return { code: 'required', field };
  if (issue.code === 'too_big') {
    return { code: issue.origin === 'number' ? 'out_of_range' : 'too_long', field, max: Number(issue.maximum) };
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'number'
      ? { code: 'out_of_range', field, min: Number(issue.minimum) }
      : { code: 'required', field };
  }
  return { code: 'invalid', field };
}

/** Whether two field values are the same. An absent value, `null` and `false` all mean "not set". */
export function sameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (isUnset(a) || isUnset(b)) return isUnset(a) && isUnset(b);
  return typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b);
}

const isUnset = (value: unknown): boolean => value === undefined || value === null || value === false;

export function pick(record: Values, fields: Iterable<string>): Values {
  const values: Values = {};
  for (const field of fields) values[field] = record[field] ?? null;
  return values;
}
