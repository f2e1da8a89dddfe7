import type * as Phone from './contacts';

export const readContacts: typeof Phone.readContacts = undefined;
