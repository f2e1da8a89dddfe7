import { phrases } from './phrase';

export const projects = phrases({
  add: ['New project', 'Neues Projekt', 'Nouveau projet', 'Nuovo progetto'],
  emptyManager: [
    'No projects yet. Add the first one.',
    'Noch keine Projekte. Legen Sie das erste an.',
    'Pas encore de projet. Créez le premier.',
    'Ancora nessun progetto. Crei il primo.',
  ],
  emptyWorker: [
    'No projects yet. A manager adds them.',
    'Noch keine Projekte. Die Leitung legt sie an.',
    'Pas encore de projet. Un responsable les crée.',
    'Ancora nessun progetto. Li crea un responsabile.',
  ],
  startDate: ['Start', 'Beginn', 'Début', 'Inizio'],
  endDate: ['End', 'Ende', 'Fin', 'Fine'],
  outputTarget: ['Output target', 'Soll-Leistung', 'Objectif', 'Obiettivo'],
  outputUnit: ['Unit', 'Einheit', 'Unité', 'Unità'],
  budget: ['Budget (CHF)', 'Budget (CHF)', 'Budget (CHF)', 'Budget (CHF)'],
  m3: ['m³', 'm³', 'm³', 'm³'],
  h: ['Hours', 'Stunden', 'Heures', 'Ore'],
  piece: ['Pieces', 'Stück', 'Pièces', 'Pezzi'],
  active: ['Active', 'Aktiv', 'Actif', 'Attivo'],
  closed: ['Closed', 'Abgeschlossen', 'Clôturé', 'Chiuso'],
  rescuePoints: ['Rescue points', 'Rettungspunkte', 'Points de sauvetage', 'Punti di soccorso'],
});
