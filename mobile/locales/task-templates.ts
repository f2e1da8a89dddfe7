import { phrases } from '@forestry/core/locales/phrase';

export const templates = phrases({
  template: ['Template', 'Vorlage', 'Modèle', 'Modello'],
  templates: ['Templates', 'Vorlagen', 'Modèles', 'Modelli'],
  saveAs: ['Save as template', 'Als Vorlage speichern', 'Enregistrer comme modèle', 'Salva come modello'],
  saved: ['Template saved', 'Vorlage gespeichert', 'Modèle enregistré', 'Modello salvato'],
  use: ['Use a template', 'Vorlage anwenden', 'Utiliser un modèle', 'Usa un modello'],
  rename: ['Rename', 'Umbenennen', 'Renommer', 'Rinomina'],
  extend: ['Add to the template', 'Vorlage ergänzen', 'Compléter le modèle', 'Aggiungi al modello'],
  delete: ['Delete the template', 'Vorlage löschen', 'Supprimer le modèle', 'Elimina il modello'],
  offsetDays: ['Days after the start', 'Tage nach dem Start', 'Jours après le début', 'Giorni dall’inizio'],
  apply: [
    'Add task|Add {n} tasks',
    'Aufgabe anlegen|{n} Aufgaben anlegen',
    'Ajouter la tâche|Ajouter {n} tâches',
    'Aggiungi compito|Aggiungi {n} compiti',
  ],
  applied: [
    'Task added|{n} tasks added',
    'Aufgabe angelegt|{n} Aufgaben angelegt',
    'Tâche ajoutée|{n} tâches ajoutées',
    'Compito aggiunto|{n} compiti aggiunti',
  ],
  taskCount: ['{n} task|{n} tasks', '{n} Aufgabe|{n} Aufgaben', '{n} tâche|{n} tâches', '{n} compito|{n} compiti'],
  startDate: ['Start date', 'Startdatum', 'Date de début', 'Data d’inizio'],
  hint: [
    'Due dates are kept as days from the first one.',
    'Termine werden als Abstand zum ersten gespeichert.',
    'Les échéances sont gardées en jours depuis la première.',
    'Le scadenze sono salvate in giorni dalla prima.',
  ],
  empty: [
    'No templates yet. Open a task, or a project’s tasks, and choose “Save as template”.',
    'Noch keine Vorlagen. Öffnen Sie eine Aufgabe oder die Aufgaben eines Projekts und wählen Sie «Als Vorlage speichern».',
    'Aucun modèle. Ouvrez une tâche ou les tâches d’un projet et choisissez « Enregistrer comme modèle ».',
    'Nessun modello. Apra un compito o i compiti di un progetto e scelga «Salva come modello».',
  ],
  size: [
    'A template holds 1 to {max} tasks, each with up to {max} steps.',
    'Eine Vorlage fasst 1 bis {max} Aufgaben mit je höchstens {max} Schritten.',
    'Un modèle contient de 1 à {max} tâches, de {max} étapes au plus.',
    'Un modello contiene da 1 a {max} compiti, con al massimo {max} passi ciascuno.',
  ],
});
