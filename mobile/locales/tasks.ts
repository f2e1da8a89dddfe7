import { phrases } from './phrase';

export const tasks = phrases({ task: ['Task', 'Aufgabe', 'Tâche', 'Compito'] });
