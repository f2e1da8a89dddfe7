import { phrases } from '@forestry/core/locales/phrase';

export const map = phrases({
  title: ['Map', 'Karte', 'Carte', 'Carta'],
  site: ['Work site', 'Arbeitsort', 'Chantier', 'Cantiere'],
  addSite: ['Add site', 'Neuer Ort', 'Nouveau chantier', 'Nuovo cantiere'],
  noSites: [
    'No work sites yet. Add one, or press and hold on the map.',
    'Noch keine Arbeitsorte. Legen Sie einen an oder drücken Sie lange auf die Karte.',
    'Pas encore de chantier. Ajoutez-en un ou appuyez longuement sur la carte.',
    'Ancora nessun cantiere. Ne aggiunga uno o tenga premuto sulla carta.',
  ],
  holdToAdd: [
    'Press and hold to add a site.',
    'Lange drücken für einen neuen Arbeitsort.',
    'Appui long pour ajouter un chantier.',
    'Tenga premuto per aggiungere un cantiere.',
  ],
  notSetUp: [
    'No map is set up for this app, so the sites are listed.',
    'Für diese App ist keine Karte eingerichtet, darum erscheinen die Arbeitsorte als Liste.',
    'Aucune carte n’est configurée, les chantiers sont donc listés.',
    'Non è configurata alcuna carta, quindi i cantieri sono elencati.',
  ],
  failed: [
    'The map could not be loaded, so the sites are listed.',
    'Die Karte liess sich nicht laden, darum erscheinen die Arbeitsorte als Liste.',
    'La carte n’a pas pu être chargée, les chantiers sont donc listés.',
    'Non è stato possibile caricare la carta, quindi i cantieri sono elencati.',
  ],
  rescuePoint: ['Rescue point', 'Rettungspunkt', 'Point de sauvetage', 'Punto di soccorso'],
  me: ['My position', 'Meine Position', 'Ma position', 'La mia posizione'],
  locating: [
    'Finding your position …',
    'Ihre Position wird gesucht …',
    'Recherche de votre position …',
    'Ricerca della sua posizione …',
  ],
  toMe: ['Go to my position', 'Zu meiner Position', 'Aller à ma position', 'Vai alla mia posizione'],
  zoomIn: ['Zoom in', 'Vergrössern', 'Zoom avant', 'Ingrandisci'],
  zoomOut: ['Zoom out', 'Verkleinern', 'Zoom arrière', 'Riduci'],
});
