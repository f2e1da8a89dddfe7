import type * as Phone from './map-app';

/** A browser has no map app, so a new tab shows the place. */
export const openInMapApp: typeof Phone.openInMapApp = async (place) => {
  window.open(`https://www.openstreetmap.org/search?query=${encodeURIComponent(place)}`, '_blank', 'noreferrer');
};
