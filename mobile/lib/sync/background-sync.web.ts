import type * as Phone from './background-sync';

/** A browser syncs for as long as its tab is open. */
export const defineBackgroundSync: typeof Phone.defineBackgroundSync = () => undefined;
