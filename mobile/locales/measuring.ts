import { phrases } from '@forestry/core/locales/phrase';

export const measuring = phrases({
  measure: ['Measure', 'Messen', 'Mesurer', 'Misura'],
  diameterCm: ['Ø (cm)', 'Ø (cm)', 'Ø (cm)', 'Ø (cm)'],
  erase: ['Erase digit', 'Ziffer löschen', 'Effacer le chiffre', 'Cancella cifra'],
  saveStem: ['Save stem', 'Stamm speichern', 'Enregistrer la bille', 'Salva tronco'],
  incomplete: [
    'Choose the species, and type the length and the diameter as numbers.',
    'Wählen Sie die Baumart und geben Sie Länge und Durchmesser als Zahlen ein.',
    'Choisissez l’essence et saisissez la longueur et le diamètre en chiffres.',
    'Scelga la specie e digiti lunghezza e diametro in cifre.',
  ],
  stock: ['Stock', 'Waldlager', 'Stock', 'Scorte'],
  inForest: ['In the forest', 'Im Wald', 'En forêt', 'Nel bosco'],
  days: ['{n} day|{n} days', '{n} Tag|{n} Tage', '{n} jour|{n} jours', '{n} giorno|{n} giorni'],
  moveTo: ['Set {n} to {status}', '{n} auf {status} setzen', 'Passer {n} à {status}', 'Porta {n} a {status}'],
  moveOn: ['Move {n} one step', '{n} einen Schritt weiter', 'Avancer {n} d’une étape', 'Avanza {n} di un passo'],
  moved: [
    '{n} stack moved|{n} stacks moved',
    '{n} Polter weitergesetzt',
    '{n} pile avancée|{n} piles avancées',
    '{n} catasta avanzata|{n} cataste avanzate',
  ],
  noStock: [
    'No stack matches. Change the filters, or record a stack in a wood list.',
    'Kein Polter passt. Ändern Sie die Filter oder erfassen Sie ein Polter in einer Holzliste.',
    'Aucune pile ne correspond. Changez les filtres ou saisissez une pile dans une liste.',
    'Nessuna catasta corrisponde. Cambi i filtri o registri una catasta in una lista.',
  ],
});
