import { EntryFormScreen } from './entry-form';

export const timeRoutes = { EntryForm: EntryFormScreen };
