import type { Reminders } from './reminders';

/** A page cannot ring once it is closed, short of a push service. */
export const reminders: Reminders | undefined = undefined;
