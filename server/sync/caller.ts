import type { Actor } from '@forestry/core/records/types';

/** Who is at work, and in which company's rows. */
export interface Caller {
  company: number;
  actor: Actor;
}

/** The command line and background jobs write as the server itself, with a manager's rights. */
export const serverActor = (companyId: string): Actor => ({ id: 'server', companyId, role: 'manager' });
