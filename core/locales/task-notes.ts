import { phrases } from './phrase';

/** The labels of what an import keeps in a task's notes. */
export const taskNotes = phrases({
  start: ['Start', 'Beginn', 'Début', 'Inizio'],
  due: ['Due', 'Fällig', 'Échéance', 'Scadenza'],
  cancelled: ['Cancelled', 'Abgesagt', 'Annulée', 'Annullato'],
  location: ['Location', 'Ort', 'Lieu', 'Luogo'],
  website: ['Website', 'Webseite', 'Site web', 'Sito web'],
  comment: ['Comment', 'Kommentar', 'Commentaire', 'Commento'],
  contact: ['Contact', 'Kontakt', 'Contact', 'Contatto'],
  resources: ['Resources', 'Betriebsmittel', 'Ressources', 'Risorse'],
  categories: ['Categories', 'Kategorien', 'Catégories', 'Categorie'],
  repeat: ['Repeat', 'Wiederholung', 'Répétition', 'Ripetizione'],
  assignee: ['Assignee', 'Zuständig', 'Responsable', 'Responsabile'],
  doneBy: ['Finished by', 'Erledigt von', 'Terminée par', 'Completato da'],
  project: ['Project', 'Projekt', 'Projet', 'Progetto'],
  high: ['High priority', 'Hohe Priorität', 'Priorité haute', 'Priorità alta'],
  normal: ['Normal priority', 'Normale Priorität', 'Priorité normale', 'Priorità normale'],
  low: ['Low priority', 'Tiefe Priorität', 'Priorité basse', 'Priorità bassa'],
});
