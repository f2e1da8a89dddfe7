import type * as Phone from './cached-copies';

/** A browser keeps no such copies. */
export const clearCachedCopies: typeof Phone.clearCachedCopies = async () => undefined;
