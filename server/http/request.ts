import type { FastifyRequest } from 'fastify';
import type { ZodType } from 'zod';
import type { Session } from '../accounts/sessions';
import { Failure } from '../failure';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that needs a sign-in, before its body is read. */
    session: Session;
    arrivedAt: number;
  }
}

export const tokenOf = (request: FastifyRequest): string =>
  /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Reads a body or a query, or refuses it with the field at fault. */
export function read<T>(schema: ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  throw new Failure(400, 'bad_request', `${path.join('.') || 'body'}: ${message}`);
}
