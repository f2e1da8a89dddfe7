import { phrases } from '@forestry/core/locales/phrase';

export const input = phrases({
  noSuchDate: [
    'There is no such date. Check the day, the month and the year.',
    'Dieses Datum gibt es nicht. Prüfen Sie Tag, Monat und Jahr.',
    'Cette date n’existe pas. Vérifiez le jour, le mois et l’année.',
    'Questa data non esiste. Controlli giorno, mese e anno.',
  ],
  noSuchTime: [
    'Enter both the hour and the minutes.',
    'Geben Sie Stunde und Minuten ein.',
    'Saisissez l’heure et les minutes.',
    'Inserisca l’ora e i minuti.',
  ],
  ambiguous: [
    'This can be read in two ways. Type {whole} for thousands, or {decimal} for decimals.',
    'Das ist mehrdeutig. Schreiben Sie {whole} für Tausender oder {decimal} für Dezimalstellen.',
    'Ce nombre est ambigu. Écrivez {whole} pour des milliers, ou {decimal} pour des décimales.',
    'Il numero è ambiguo. Scriva {whole} per le migliaia, o {decimal} per i decimali.',
  ],
  coordinates: ['Coordinates', 'Koordinaten', 'Coordonnées', 'Coordinate'],
  placeHint: [
    'LV95, LV03, or latitude and longitude.',
    'LV95, LV03 oder Breite und Länge.',
    'MN95, MN03, ou latitude et longitude.',
    'MN95, MN03, o latitudine e longitudine.',
  ],
  refining: [
    '{within} so far, and improving … You can save at any time.',
    'Bisher {within}, wird genauer … Sie können jederzeit speichern.',
    '{within} pour l’instant, en cours d’affinage … Vous pouvez enregistrer à tout moment.',
    'Finora {within}, in miglioramento … Può salvare in qualsiasi momento.',
  ],
  roughFix: [
    'Only a rough position: {within}. Try again under open sky, with precise location allowed.',
    'Nur eine ungefähre Position: {within}. Versuchen Sie es unter freiem Himmel und erlauben Sie den genauen Standort.',
    'Position approximative : {within}. Réessayez à ciel ouvert, en autorisant la position exacte.',
    'Posizione solo approssimativa: {within}. Riprovi a cielo aperto, consentendo la posizione esatta.',
  ],
  signatureOutdated: [
    'The report has changed since it was signed. Have it signed again.',
    'Das Protokoll wurde nach dem Unterschreiben geändert. Lassen Sie es neu unterschreiben.',
    'Le procès-verbal a changé depuis la signature. Faites-le signer à nouveau.',
    'Il verbale è cambiato dopo la firma. Lo faccia firmare di nuovo.',
  ],
  signWithFinger: [
    'Sign inside the frame.',
    'Unterschreiben Sie im Rahmen.',
    'Signez dans le cadre.',
    'Firmi nel riquadro.',
  ],
  unreadable: [
    'Enter two coordinates, such as 2 632 000 / 1 192 000 or 46.8835, 7.8612.',
    'Geben Sie zwei Koordinaten ein, etwa 2 632 000 / 1 192 000 oder 46.8835, 7.8612.',
    'Saisissez deux coordonnées, comme 2 632 000 / 1 192 000 ou 46.8835, 7.8612.',
    'Inserisca due coordinate, come 2 632 000 / 1 192 000 o 46.8835, 7.8612.',
  ],
  outsideGrid: [
    'This lies outside the Swiss grid. Check that no digit is missing.',
    'Das liegt ausserhalb des Schweizer Koordinatennetzes. Fehlt eine Ziffer?',
    'Ce point est hors de la grille suisse. Manque-t-il un chiffre ?',
    'Il punto è fuori dalla rete svizzera. Manca una cifra?',
  ],
  swapped: [
    'Latitude and longitude are swapped. The latitude, about 46 or 47, comes first.',
    'Breite und Länge sind vertauscht. Die Breite, etwa 46 oder 47, kommt zuerst.',
    'Latitude et longitude sont inversées. La latitude, environ 46 ou 47, vient en premier.',
    'Latitudine e longitudine sono invertite. Prima viene la latitudine, circa 46 o 47.',
  ],
  badLink: [
    'This link is incomplete. Go back, and open the record from its list.',
    'Dieser Link ist unvollständig. Gehen Sie zurück und öffnen Sie den Eintrag aus seiner Liste.',
    'Ce lien est incomplet. Revenez en arrière et ouvrez la fiche depuis sa liste.',
    'Questo link è incompleto. Torni indietro e apra la scheda dal suo elenco.',
  ],
  forManagers: [
    'This screen is for managers.',
    'Diese Seite ist für die Betriebsleitung.',
    'Cet écran est réservé aux responsables.',
    'Questa schermata è riservata ai responsabili.',
  ],
  unsavedFiles: ['Not saved yet', 'Noch nicht gespeichert', 'Pas encore enregistré', 'Non ancora salvato'],
});
