import { isAddressHeader, recogniseAddressColumns } from '../addresses/columns';
import { EXTRA, mappedCount, type Column } from '../tables/table';
import { keyOf, vocabulary } from '../text';
import { programOf } from './programs';

export const TASK_FIELDS = [
  'title',
  'dueDate',
  'dueTime',
  'done',
  'doneAt',
  'doneBy',
  'priority',
  'assignee',
  'project',
  'notes',
  'checklist',
  'repeat',
  'repeatFromCompletion',
  'repeatStart',
  'repeatExceptions',
] as const;
export type TaskField = (typeof TASK_FIELDS)[number];

/** A `maybe` heading counts only where no column has a clearer one. */
const meaningOf = vocabulary({
  title: `task, tasks, task name, task title, to do, aufgabe, aufgaben, aufgabenname, pendenz, pendenzen, tâche,
    tâches, nom de la tâche, à faire, compito, compiti, attività, da fare, card name, card title`,
  'maybe title': `title, subject, summary, content, what, titel, betreff, was, arbeit, tätigkeit, auftrag, massnahme,
    bezeichnung, titre, objet, sujet, quoi, travail, intitulé, titolo, oggetto, cosa, lavoro`,
  'perhaps title': 'name, nom, nome',
  dueDate: `due, due date, due on, due by, deadline, fällig, fällig am, fällig bis, fälligkeit, fälligkeitsdatum, termin,
    frist, stichtag, erledigen bis, zu erledigen bis, bis wann, échéance, date d’échéance, délai, date limite,
    scadenza, data di scadenza, data scadenza, termine, entro`,
  'maybe dueDate': 'date, when, datum, bis, wann, enddatum, end date, quand, data, quando',
  dueTime: 'time, due time, zeit, uhrzeit, heure, ora, orario',
  done: `done, completed, complete, finished, status, erledigt, fertig, abgeschlossen, stand, fait, faite, terminé,
    terminée, achevé, statut, état, fatto, fatta, completato, completata, stato, due complete, is completed`,
  doneAt: `done on, done at, completed on, completed at, date completed, completed date, erledigt am,
    abgeschlossen am, terminé le, terminée le, fait le, completato il, completata il, fatto il,
    completed time, completion date`,
  doneBy: `done by, finished by, completed by, erledigt von, abgeschlossen von, terminé par, terminée par, fait par,
    fatto da, completato da`,
  priority: 'priority, prio, priorität, dringlichkeit, wichtigkeit, priorité, priorità',
  assignee: `assignee, assigned to, responsible, owner, who, person, zuständig, zuständige person, zuständigkeit,
    verantwortlich, verantwortlicher, zugewiesen an, wer, mitarbeiter, bearbeiter, responsable, attribué à,
    assigné à, qui, responsabile, assegnato a, incaricato, chi, members, assignees`,
  project: 'project, projekt, projet, chantier, progetto, cantiere',
  notes: `notes, note, description, details, comment, comments, remarks, notizen, notiz, beschreibung, bemerkung,
    bemerkungen, kommentar, remarque, remarques, commentaire, descrizione, osservazioni,
    card description`,
  checklist: 'checklist, subtasks, checkliste, unteraufgaben, liste de contrôle, sous-tâches, lista di controllo',
  repeat: 'repeat, recurrence, rrule, wiederholung, répétition, ripetizione',
  repeatFromCompletion: 'from completion, ab erledigung, dès l’achèvement, dal completamento',
  repeatStart: 'series start, serienbeginn, début de la série, inizio della serie',
  repeatExceptions: 'series exceptions, serienausnahmen, exceptions de la série, eccezioni della serie',
});

/** A second column with such a heading goes into the notes. */
const SINGLE: readonly string[] = [
  'title',
  'dueDate',
  'dueTime',
  'doneAt',
  'doneBy',
  'priority',
  'assignee',
  'project',
  'repeat',
];
const TASK_ONLY: readonly string[] = ['dueDate', 'done', 'doneAt', 'assignee', 'checklist', 'repeat'];

export function recogniseTaskColumns(headings: readonly string[]): Column[] {
  const meanings = headings.map(meaningOf);
  const chosen = (field: string): number =>
    [field, `maybe ${field}`, `perhaps ${field}`]
      .map((meaning) => meanings.indexOf(meaning as never))
      .find((index) => index >= 0) ?? -1;
  const columns = headings.map((heading, index) => {
    const field = meanings[index]?.split(' ').at(-1) ?? EXTRA;
    return { heading, field: SINGLE.includes(field) && chosen(field) !== index ? EXTRA : field };
  });
  // In a list with no other title, the description is the task.
  const description = columns.find(({ heading }) => /^(descri|beschreibung)/i.test(heading));
  if (description && chosen('title') < 0) description.field = 'title';
  const program = programOf(headings);
  return columns.map((column) => ({ ...column, field: program?.fieldOf(column.heading) ?? column.field }));
}

/** An address list has a "Title" and a price list a "Name", so those need more headings to back them. */
export function isTaskHeader(columns: readonly Column[]): boolean {
  const title = columns.find(({ field }) => field === 'title');
  if (!title || meaningOf(title.heading) === 'title') return !!title;
  const asAddresses = recogniseAddressColumns(columns.map(({ heading }) => heading));
  if (isAddressHeader(asAddresses) && mappedCount(asAddresses) >= mappedCount(columns)) return false;
  if (meaningOf(title.heading) !== 'maybe title') return columns.some(({ field }) => TASK_ONLY.includes(field));
  return mappedCount(columns) > 1 || columns.filter(({ heading }) => keyOf(heading)).length === 1;
}
