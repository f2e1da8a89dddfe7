import type { FailureCode, RemarkCode } from '@forestry/core/imports/remarks';
import { phrases } from '@forestry/core/locales/phrase';

export const importFailures = phrases<FailureCode>({
  empty: ['The file is empty.', 'Die Datei ist leer.', 'Le fichier est vide.', 'Il file è vuoto.'],
  too_large: [
    'The file is larger than {mb} MB. Split it, or export it without photos.',
    'Die Datei ist grösser als {mb} MB. Teilen Sie sie auf, oder exportieren Sie ohne Fotos.',
    'Le fichier dépasse {mb} Mo. Divisez-le, ou exportez-le sans photos.',
    'Il file supera {mb} MB. Lo divida, oppure lo esporti senza foto.',
  ],
  too_large_unpacked: [
    'Unpacked, the file is larger than {unpackedMb} MB. Split it.',
    'Entpackt ist die Datei grösser als {unpackedMb} MB. Teilen Sie sie auf.',
    'Décompressé, le fichier dépasse {unpackedMb} Mo. Divisez-le.',
    'Decompresso, il file supera {unpackedMb} MB. Lo divida.',
  ],
  too_many: [
    'The file holds more than {records} records. Split it.',
    'Die Datei enthält mehr als {records} Einträge. Teilen Sie sie auf.',
    'Le fichier contient plus de {records} éléments. Divisez-le.',
    'Il file contiene più di {records} elementi. Lo divida.',
  ],
  too_many_pieces: [
    'The file has more than {pieces} lines or cells. Split it.',
    'Die Datei hat mehr als {pieces} Zeilen oder Zellen. Teilen Sie sie auf.',
    'Le fichier a plus de {pieces} lignes ou cellules. Divisez-le.',
    'Il file ha più di {pieces} righe o celle. Lo divida.',
  ],
  too_wide: [
    'The sheet has more than {columns} columns.',
    'Die Tabelle hat mehr als {columns} Spalten.',
    'La feuille a plus de {columns} colonnes.',
    'Il foglio ha più di {columns} colonne.',
  ],
  unreadable: [
    'The file is damaged or protected by a password. Save it again as CSV or Excel.',
    'Die Datei ist beschädigt oder mit einem Passwort geschützt. Speichern Sie sie neu als CSV oder Excel.',
    'Le fichier est endommagé ou protégé par un mot de passe. Enregistrez-le à nouveau en CSV ou Excel.',
    'Il file è danneggiato o protetto da password. Lo salvi di nuovo come CSV o Excel.',
  ],
  not_addresses: [
    'This file is not an address list. Nothing was changed.',
    'Diese Datei ist keine Adressliste. Es wurde nichts geändert.',
    'Ce fichier n’est pas une liste d’adresses. Rien n’a été modifié.',
    'Questo file non è un elenco di indirizzi. Nulla è stato modificato.',
  ],
  not_tasks: [
    'This file is not a task list. Nothing was changed.',
    'Diese Datei ist keine Aufgabenliste. Es wurde nichts geändert.',
    'Ce fichier n’est pas une liste de tâches. Rien n’a été modifié.',
    'Questo file non è un elenco di compiti. Nulla è stato modificato.',
  ],
});

export const importRemarks = phrases<RemarkCode>({
  no_name: [
    'It has no name, company, e-mail or phone number.',
    'Name, Firma, E-Mail und Telefonnummer fehlen.',
    'Il n’y a ni nom, ni entreprise, ni e-mail, ni téléphone.',
    'Mancano nome, ditta, e-mail e telefono.',
  ],
  no_title: ['It has no title.', 'Der Titel fehlt.', 'Il n’y a pas de titre.', 'Manca il titolo.'],
  bad_date: [
    'The date “{value}” cannot be read. Write it as 31.12.2027.',
    'Das Datum «{value}» ist nicht lesbar. Schreiben Sie es wie 31.12.2027.',
    'La date « {value} » est illisible. Écrivez-la comme 31.12.2027.',
    'La data «{value}» non è leggibile. La scriva come 31.12.2027.',
  ],
  unclear_date: [
    'In “{value}”, day and month could be either way round. Choose the order above.',
    'In «{value}» könnten Tag und Monat vertauscht sein. Wählen Sie oben die Reihenfolge.',
    'Dans « {value} », le jour et le mois peuvent être inversés. Choisissez l’ordre ci-dessus.',
    'In «{value}» giorno e mese potrebbero essere invertiti. Scelga l’ordine qui sopra.',
  ],
  bad_time: [
    'The time “{value}” cannot be read. Write it as 14:30.',
    'Die Uhrzeit «{value}» ist nicht lesbar. Schreiben Sie sie wie 14:30.',
    'L’heure « {value} » est illisible. Écrivez-la comme 14:30.',
    'L’ora «{value}» non è leggibile. La scriva come 14:30.',
  ],
  unknown_zone: [
    'The time zone “{value}” is not known.',
    'Die Zeitzone «{value}» ist unbekannt.',
    'Le fuseau horaire « {value} » est inconnu.',
    'Il fuso orario «{value}» è sconosciuto.',
  ],
  too_long: [
    'A field is longer than {characters} characters or {entries} entries.',
    'Ein Feld ist länger als {characters} Zeichen oder {entries} Einträge.',
    'Un champ dépasse {characters} caractères ou {entries} éléments.',
    'Un campo supera {characters} caratteri o {entries} voci.',
  ],
  invalid: [
    'A field is not valid ({value}).',
    'Ein Feld ist ungültig ({value}).',
    'Un champ n’est pas valable ({value}).',
    'Un campo non è valido ({value}).',
  ],
  broken_row: [
    'A quotation mark is out of place: {value}',
    'Ein Anführungszeichen steht falsch: {value}',
    'Un guillemet est mal placé : {value}',
    'Una virgoletta è fuori posto: {value}',
  ],
  broken_line: [
    'This line cannot be read, and only this line is left out: {value}',
    'Diese Zeile ist nicht lesbar, und nur sie wird weggelassen: {value}',
    'Cette ligne est illisible, et elle seule est ignorée : {value}',
    'Questa riga non è leggibile, e solo questa viene tralasciata: {value}',
  ],
  not_a_task: [
    'It is a calendar event, not a task: {value}',
    'Das ist ein Kalendereintrag, keine Aufgabe: {value}',
    'C’est un événement, pas une tâche : {value}',
    'È un evento, non un compito: {value}',
  ],
  total_row: [
    'It is the total of the list: {value}',
    'Das ist das Total der Liste: {value}',
    'C’est le total de la liste : {value}',
    'È il totale dell’elenco: {value}',
  ],
  other_sheet: [
    'This sheet has no known headings. Set its columns to import it.',
    'Dieses Blatt hat keine bekannten Überschriften. Ordnen Sie seine Spalten zu, um es zu importieren.',
    'Cette feuille n’a pas d’en-têtes connus. Attribuez ses colonnes pour l’importer.',
    'Questo foglio non ha intestazioni note. Assegni le colonne per importarlo.',
  ],
  cut_off: [
    'The entry has no end, so the file may be cut off.',
    'Der Eintrag hat kein Ende, die Datei ist vielleicht unvollständig.',
    'L’élément n’a pas de fin, le fichier est peut-être tronqué.',
    'L’elemento non ha una fine, il file potrebbe essere incompleto.',
  ],
  surplus_cells: [
    'The row has more cells than there are headings, so its values may be in the wrong columns.',
    'Die Zeile hat mehr Zellen als Überschriften, ihre Werte stehen vielleicht in den falschen Spalten.',
    'La ligne a plus de cellules que d’en-têtes, ses valeurs sont peut-être dans les mauvaises colonnes.',
    'La riga ha più celle che intestazioni, i suoi valori potrebbero essere nelle colonne sbagliate.',
  ],
  rounded_number: [
    'A spreadsheet has rounded the number {value}. It is kept in the notes.',
    'Eine Tabellenkalkulation hat die Nummer {value} gerundet. Sie kommt in die Notizen.',
    'Un tableur a arrondi le numéro {value}. Il est gardé dans les notes.',
    'Un foglio di calcolo ha arrotondato il numero {value}. Resta nelle note.',
  ],
  unknown_person: [
    'No single person is called “{value}”. The name is kept in the notes.',
    '«{value}» passt nicht zu genau einer Person. Der Name kommt in die Notizen.',
    '« {value} » ne désigne pas une seule personne. Le nom est gardé dans les notes.',
    '«{value}» non corrisponde a una sola persona. Il nome resta nelle note.',
  ],
  unknown_project: [
    'No single project is called “{value}”. The name is kept in the notes.',
    '«{value}» passt nicht zu genau einem Projekt. Der Name kommt in die Notizen.',
    '« {value} » ne désigne pas un seul projet. Le nom est gardé dans les notes.',
    '«{value}» non corrisponde a un solo progetto. Il nome resta nelle note.',
  ],
  unclear_time: [
    '“{value}” may be a duration, so it is kept in the notes. Write a time of day as 14:30.',
    '«{value}» ist vielleicht eine Dauer und kommt in die Notizen. Schreiben Sie eine Uhrzeit wie 14:30.',
    '« {value} » est peut-être une durée et reste dans les notes. Écrivez une heure comme 14:30.',
    '«{value}» potrebbe essere una durata e resta nelle note. Scriva un’ora come 14:30.',
  ],
  time_without_date: [
    'The time {value} has no date. It is kept in the notes.',
    'Zur Uhrzeit {value} fehlt das Datum. Sie kommt in die Notizen.',
    'L’heure {value} n’a pas de date. Elle est gardée dans les notes.',
    'L’ora {value} non ha una data. Resta nelle note.',
  ],
  unknown_repeat: [
    'The repeat “{value}” is not supported. It is kept in the notes.',
    'Die Wiederholung «{value}» wird nicht unterstützt. Sie kommt in die Notizen.',
    'La répétition « {value} » n’est pas prise en charge. Elle est gardée dans les notes.',
    'La ripetizione «{value}» non è supportata. Resta nelle note.',
  ],
});
