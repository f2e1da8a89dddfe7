import { ImportScreen } from './import';

export const importRoutes = { Import: ImportScreen };
