import { phrases } from './phrase';

export const usage = phrases({
  title: [
    'Machines, material, expenses',
    'Maschinen, Material, Spesen',
    'Machines, matériel, frais',
    'Macchine, materiale, spese',
  ],
  resource: [
    'Machine, material or expense',
    'Maschine, Material oder Spesen',
    'Machine, matériel ou frais',
    'Macchina, materiale o spesa',
  ],
  booking: ['Booking', 'Buchung', 'Imputation', 'Registrazione'],
  machine: ['Machine', 'Maschine', 'Machine', 'Macchina'],
  material: ['Material', 'Material', 'Matériel', 'Materiale'],
  expense: ['Expense', 'Spesen', 'Frais', 'Spesa'],
  unit: ['Unit', 'Einheit', 'Unité', 'Unità'],
  quantity: ['Quantity', 'Menge', 'Quantité', 'Quantità'],
  quantityOf: ['{name} ({unit})', '{name} ({unit})', '{name} ({unit})', '{name} ({unit})'],
  rate: ['Rate (CHF per unit)', 'Ansatz (CHF pro Einheit)', 'Tarif (CHF par unité)', 'Tariffa (CHF per unità)'],
  rates: ['Rates', 'Ansätze', 'Tarifs', 'Tariffe'],
  rateFrom: ['New rate holds from', 'Neuer Ansatz gilt ab', 'Nouveau tarif dès le', 'Nuova tariffa dal'],
  rateHint: [
    'What is already booked keeps its rate.',
    'Was schon gebucht ist, behält seinen Ansatz.',
    'Ce qui est déjà imputé garde son tarif.',
    'Quanto è già registrato mantiene la sua tariffa.',
  ],
  unitHint: [
    'Such as h, l, km or piece. A machine counted in h takes its hours from the entry.',
    'Etwa h, l, km oder Stück. Eine Maschine mit der Einheit h übernimmt die Stunden des Eintrags.',
    'Par exemple h, l, km ou pièce. Une machine comptée en h reprend les heures de la saisie.',
    'Ad esempio h, l, km o pezzo. Una macchina contata in h riprende le ore della registrazione.',
  ],
  add: ['Machine, material', 'Maschine, Material', 'Machine, matériel', 'Macchina, materiale'],
  newResource: ['Add to the list', 'Zur Liste hinzufügen', 'Ajouter à la liste', 'Aggiungi all’elenco'],
  noResources: [
    'The list is empty. A manager adds machines, material and expenses under More.',
    'Die Liste ist leer. Die Leitung erfasst Maschinen, Material und Spesen unter «Mehr».',
    'La liste est vide. Un responsable ajoute machines, matériel et frais sous « Plus ».',
    'L’elenco è vuoto. Un responsabile aggiunge macchine, materiale e spese sotto «Altro».',
  ],
  bookedTwice: [
    'Booked by two people',
    'Von zwei Personen gebucht',
    'Imputé par deux personnes',
    'Registrato da due persone',
  ],
  ofWhich: [
    'Of that, machines, material and expenses: {amount}',
    'Davon Maschinen, Material und Spesen: {amount}',
    'Dont machines, matériel et frais : {amount}',
    'Di cui macchine, materiale e spese: {amount}',
  ],
});
