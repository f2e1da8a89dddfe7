import { phrases } from '@forestry/core/locales/phrase';

export const trash = phrases({
  trash: ['Trash', 'Papierkorb', 'Corbeille', 'Cestino'],
  empty: [
    'The trash is empty. What is deleted can be restored here for {n} days.',
    'Der Papierkorb ist leer. Gelöschtes lässt sich hier {n} Tage lang wiederherstellen.',
    'La corbeille est vide. Ce qui est supprimé peut être restauré ici pendant {n} jours.',
    'Il cestino è vuoto. Ciò che viene eliminato si può ripristinare qui per {n} giorni.',
  ],
  deletedOn: ['Deleted on {date}', 'Gelöscht am {date}', 'Supprimé le {date}', 'Eliminato il {date}'],
  merged: [
    'Merged into another address',
    'Mit anderer Adresse zusammengeführt',
    'Fusionnée avec une autre adresse',
    'Unito a un altro indirizzo',
  ],
  daysLeft: [
    '{n} day left|{n} days left',
    'Noch {n} Tag|Noch {n} Tage',
    'Encore {n} jour|Encore {n} jours',
    'Ancora {n} giorno|Ancora {n} giorni',
  ],
  restore: ['Restore {name}', '{name} wiederherstellen', 'Restaurer {name}', 'Ripristina {name}'],
  restoreIt: ['Restore', 'Wiederherstellen', 'Restaurer', 'Ripristina'],
  restoreChosen: ['Restore {n}', '{n} wiederherstellen', 'Restaurer {n}', 'Ripristina {n}'],
  choose: ['Choose {name}', '{name} auswählen', 'Choisir {name}', 'Scegli {name}'],
  restored: ['Restored: {name}', 'Wiederhergestellt: {name}', 'Restauré : {name}', 'Ripristinato: {name}'],
});
