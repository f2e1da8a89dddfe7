import { aProject, needing } from '../guards';
import { AcceptanceFormScreen } from './acceptance-form';
import { ReportsScreen } from './reports';

export const reportRoutes = { Reports: ReportsScreen, AcceptanceForm: needing(AcceptanceFormScreen, aProject) };
