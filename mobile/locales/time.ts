import { phrases } from './phrase';

export const time = phrases({
  today: ['Today', 'Heute', 'Aujourd’hui', 'Oggi'],
  entry: ['Time entry', 'Zeiteintrag', 'Saisie de temps', 'Registrazione ore'],
  timer: ['Timer', 'Timer', 'Minuteur', 'Timer'],
  running: ['Running since {time}', 'Läuft seit {time}', 'En cours depuis {time}', 'In corso dalle {time}'],
  notRunning: ['No timer is running', 'Kein Timer läuft', 'Aucun minuteur en cours', 'Nessun timer in corso'],
  start: ['Start timer', 'Timer starten', 'Démarrer', 'Avvia il timer'],
  stop: ['Stop', 'Stopp', 'Arrêter', 'Ferma'],
  resume: ['Resume', 'Weiterfahren', 'Reprendre', 'Riprendi'],
  otherWork: ['Other project', 'Anderes Projekt', 'Autre projet', 'Altro progetto'],
  costCentre: ['Cost centre', 'Kostenstelle', 'Centre de coûts', 'Centro di costo'],
  todaysEntries: ['Today’s entries', 'Heutige Einträge', 'Saisies du jour', 'Registrazioni di oggi'],
  noEntries: [
    'Nothing recorded today. Start the timer on a project.',
    'Heute ist nichts erfasst. Starten Sie den Timer auf einem Projekt.',
    'Rien de saisi aujourd’hui. Démarrez le minuteur sur un projet.',
    'Oggi nulla di registrato. Avvii il timer su un progetto.',
  ],
  needsEnd: [
    'When did this work end?',
    'Wann war diese Arbeit zu Ende?',
    'Quand ce travail s’est-il terminé ?',
    'Quando è finito questo lavoro?',
  ],
  from: ['Start', 'Beginn', 'Début', 'Inizio'],
  to: ['End', 'Ende', 'Fin', 'Fine'],
  nextDay: [
    'The end is on the next day.',
    'Das Ende liegt am nächsten Tag.',
    'La fin est le jour suivant.',
    'La fine è il giorno dopo.',
  ],
  rate: ['Rate (CHF/h)', 'Ansatz (CHF/h)', 'Tarif (CHF/h)', 'Tariffa (CHF/h)'],
  closedProject: [
    'This project is closed.',
    'Dieses Projekt ist abgeschlossen.',
    'Ce projet est clôturé.',
    'Questo progetto è chiuso.',
  ],
  absence: ['Absence', 'Abwesenheit', 'Absence', 'Assenza'],
  month: ['Month', 'Monat', 'Mois', 'Mese'],
});
