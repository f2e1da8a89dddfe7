import type * as Phone from './map-app';

/** A browser has no map app, and the address goes to no map service. */
export const openInMapApp: typeof Phone.openInMapApp = async () => false;

export const showInMapApp: typeof Phone.showInMapApp = undefined;
