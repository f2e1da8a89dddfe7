import { EXTRA, IGNORE, type Column } from '../tables/table';
import { keyOf, vocabulary, wordsOf } from '../text';

export const ADDRESS_FIELDS = [
  'name',
  'firstName',
  'lastName',
  'organisation',
  'role',
  'phone',
  'email',
  'street',
  'houseNumber',
  'addressLine',
  'poBox',
  'postcode',
  'town',
  'country',
  'categories',
  'notes',
  'kind',
  'label',
] as const;
export type AddressField = (typeof ADDRESS_FIELDS)[number];

/** Headings that are read whole. `anyName` is the family name beside a first name, and the other way round. */
const wholeHeading = vocabulary({
  anyName: 'name, nom, nome, name 1, nom 1, nome 1',
  secondName: 'name 2, nom 2, nome 2',
  name: `full name, display name, contact, contact name, contact person, kontakt, kontaktperson, ansprechpartner,
    ansprechperson, anzeigename, vollständiger name, name vorname, vorname name, name und vorname, vorname und name,
    vor und nachname, vorname nachname, nachname vorname, name firma, firma name, kunde, kundenname, customer, client,
    cliente, waldbesitzer, waldeigentümer, eigentümer, propriétaire, proprietario, nom complet, nom à afficher,
    nom prénom, nom et prénom, prénom nom, prénom et nom, personne de contact, nome completo, nome visualizzato,
    nome e cognome, cognome e nome, cognome nome, nome cognome, nominativo, contatto, persona di contatto`,
  firstName: 'first name, given name, forename, vorname, vornamen, prénom, nome proprio',
  lastName: 'last name, family name, surname, nachname, familienname, zuname, nom de famille, cognome',
  organisation: `company, company name, organisation, organization, organization name, organization 1 name, firma,
    firmenname, unternehmen, betrieb, société, entreprise, raison sociale, ditta, azienda, società, organizzazione,
    ragione sociale, impresa`,
  role: `role, job title, function, position, organization title, organization 1 title, funktion, rolle, fonction,
    rôle, poste, funzione, ruolo, posizione, qualifica, arbeitstitel`,
  categories: `categories, category, labels, groups, group, group membership, tags, kategorien, kategorie, gruppe,
    gruppen, catégories, catégorie, groupe, categoria, gruppo`,
  notes: `notes, note, comment, comments, remarks, notizen, notiz, bemerkung, bemerkungen, kommentar, anmerkung,
    anmerkungen, remarque, remarques, commentaire, commentaires, osservazioni, commenti, annotazioni`,
  kind: 'kontaktart, kontakttyp, adressart, adresstyp, contact type, type de contact, tipo di contatto',
});

/** Only the app's own export has this heading. */
const ownHeading = vocabulary({
  kind: 'person or organisation, person oder organisation, personne ou organisation, persona o organizzazione',
});
export const isOwnExport = (headings: readonly string[]): boolean => headings.some(ownHeading);

/** Outlook fills these in by itself, from the name and the e-mail. */
const OUTLOOK_DISPLAY_NAME =
  /^(e.?mail|posta elettronica).*(display name|angezeigter name|nom (complet|affiché)|nome visualizzato)|^nom (complet|affiché) de l.adresse|^nome visualizzato posta/i;
const OUTLOOK_AUTOMATIC = /^(initial(s|en|es)|iniziali|e.?mail.*type?|type de messagerie.*|tipo (di )?posta.*)$/i;

/** Headings that may come with a qualifier, a number or both: "Telefon (privat 2)". */
const partHeading = vocabulary({
  phone: `phone, telephone, tel, phone number, telephone number, phone no, tel no, tel nr, telefon, telefonnummer,
    telefon nr, telefon nummer, festnetz, haupttelefon, autotelefon, car phone, primary phone, company main phone,
    telefon firma, fixe, téléphone fixe, tél fixe, numéro de téléphone, no de téléphone, n de téléphone, no tél,
    telefono, numero di telefono, fisso, telefono fisso, telefono principale, téléphone principal,
    téléphone société`,
  Mobile: `mobile, mobile phone, mobile number, cell, cell phone, natel, natel nr, natelnummer, handy, handy nr,
    handynummer, mobil, mobiltelefon, mobilnummer, tel mobil, telefon mobil, tel mobile, tel natel, portable,
    tél portable, téléphone mobile, téléphone portable, cellulare, cell, telefono cellulare, mobile nr, mobile no, mobil nr, mobil tel nr,
    mobil tel, telefonnummer mobil, mobiltelefonnummer, mobile phone number, numéro de portable, numero di cellulare`,
  Fax: 'fax, telefax, fax number, faxnummer, fax nr, télécopie, numero fax',
  Pager: 'pager, pager number, pager nummer',
  email: `e-mail, mail, e-mail address, e-mail adresse, mailadresse, primary email, secondary email, primäre e-mail,
    sekundäre e-mail, primäre e-mail adresse, sekundäre e-mail adresse, courriel, adresse e-mail, adresse mail,
    adresse de messagerie, adresse électronique, adresse électronique principale, adresse électronique secondaire,
    indirizzo e-mail, posta elettronica, indirizzo posta elettronica, email principale, email secondaria,
    indirizzo di posta elettronica`,
  street: `street, street address, address, address line, address street, strasse, str, strasse nr, strasse und nr,
    strasse hausnummer, strasse und hausnummer, adresse, anschrift, adresszeile, rue, rue et no, rue no, rue et numéro,
    via, via e numero, via e n, indirizzo, wohnadresse, postadresse, adresse strasse`,
  houseNumber: `house number, house no, street number, street no, address street no, address street number,
    address house number, building number, hausnummer, haus nr, numero civico, n civico, numéro de rue`,
  addressLine: `address extended address, adresszusatz, c/o, complément d'adresse, complemento indirizzo`,
  poBox: `po box, address po box, post office box, postfach, postfach nr, postfachnummer, case postale, boîte postale,
    b p, casella postale`,
  postcode: `postcode, postal code, zip, zip code, address postal code, address code, address zip, address postcode, adresse plz, plz, postleitzahl, npa, cp, code postal, cap,
    nap, codice postale`,
  town: `town, city, place, address city, address town, adresse ort, ort, ortschaft, wohnort, stadt, plz ort, plz und ort, localité, ville, lieu,
    npa localité, npa lieu, npa et localité, località, città, luogo, cap località, nap località`,
  country: 'country, country region, address country, land, land region, pays, pays région, paese, nazione',
});

const qualifier = vocabulary({
  Work: 'work, business, office, geschäftlich, geschäft, dienstlich, büro, g, bureau, professionnel, professionnelle, prof, ufficio, lavoro, uff',
  Home: 'home, private, privat, p, privé, privée, domicile, personnel, personnelle, privato, abitazione, casa, ab',
  Other: 'other, weitere, weiterer, weiteres, autre, altro, altra',
});
const mainWord = vocabulary({ main: 'haupt, main, primary, principal, principale' });
const labelWord = vocabulary({ label: 'label, type, bezeichnung, libellé, etichetta' });
const bareNumber = vocabulary({ number: 'nr, no, n, numéro, nummer' });

/** Google's "Phone 1 - Value". */
const VALUE = keyOf('value');
export const POSTAL: readonly string[] = [
  'street',
  'houseNumber',
  'addressLine',
  'poBox',
  'postcode',
  'town',
  'country',
];

function columnOf(heading: string): Column {
  const whole = ownHeading(heading) ?? wholeHeading(heading);
  if (whole) return { heading, field: whole };
  const words = wordsOf(heading.replace(/\/[re]\b/, ''));
  const place = words.map(qualifier).find(Boolean);
  const numbers = words.filter((word) => /^\d/.test(word));
  const number = numbers.at(-1);
  const isLabel = words.some(labelWord);
  const rest = words.filter(
    (word) => !qualifier(word) && !labelWord(word) && !numbers.includes(word) && word !== VALUE,
  );
  const part = partHeading(rest.join(' ')) ?? partHeading(rest.filter((word) => !mainWord(word)).join(' '));
  // Outlook's "E-mail 2 Type" is the protocol. Google's label has a dash before it.
  if (!part || (isLabel && (!(number || heading.includes(' - ')) || /\d type$/i.test(heading))))
    return { heading, field: EXTRA };
  const isKindOfPhone = part === 'Mobile' || part === 'Fax' || part === 'Pager';
  const field = isKindOfPhone ? 'phone' : part;
  const label = isKindOfPhone ? part : place === 'Other' ? undefined : place;
  // In "Business Street 2" the number is a second line, and in "Address 2 - Street" a second address.
  const group = POSTAL.includes(field) ? `postal ${place ?? number ?? ''}` : `${part} ${place ?? ''} ${number ?? ''}`;
  return { heading, field: isLabel ? 'label' : field, group, label };
}

export function recogniseAddressColumns(headings: readonly string[]): Column[] {
  const columns = headings.map(columnOf);
  const has = (field: string, group?: string): boolean =>
    columns.some((column) => column.field === field && (!group || column.group === group));
  const isOwn = isOwnExport(headings);
  const isOutlook = headings.some((heading) => OUTLOOK_DISPLAY_NAME.test(heading));
  const hasFirstName = has('firstName') || has('secondName');
  const anyName = isOwn || hasFirstName === has('lastName') ? 'name' : hasFirstName ? 'lastName' : 'firstName';
  // Outlook's bare "Ort" is where a meeting is. It has no street or postcode to go with it.
  const isLocation = ({ field, group }: Column): boolean =>
    field === 'town' && group === 'postal ' && has('town', 'postal Work') && !has('street', group);
  return columns.map((column, index) => {
    const { heading, field, group } = column;
    const before = columns[index - 1];
    if (field === 'anyName') return { heading, field: anyName };
    if (field === 'secondName') return { heading, field: has('firstName') ? EXTRA : 'firstName' };
    if (isOwn) return { ...column, further: /\d/.test(group ?? '') };
    if (isOutlook && (OUTLOOK_DISPLAY_NAME.test(heading) || OUTLOOK_AUTOMATIC.test(heading)))
      return { heading, field: IGNORE };
    if (isLocation(column)) return { heading, field: EXTRA };
    if (before?.field === 'street' && bareNumber(heading)) return { ...before, heading, field: 'houseNumber' };
    // "Adresse 1" and "Adresse 2" over a single town are the lines of one address.
    if (POSTAL.includes(field) && /\d/.test(group!) && !has('town', group)) return { ...column, group: 'postal ' };
    return column;
  });
}

const NAMING: readonly string[] = ['name', 'firstName', 'lastName', 'organisation', 'email'];
const TELLING: readonly string[] = [...NAMING, 'phone', 'street', 'postcode', 'town', 'role'];

/** A price list has a column "Name" too, so one heading is not enough unless there is no other. */
export function isAddressHeader(columns: readonly Column[]): boolean {
  const fields = new Set(columns.map(({ field }) => field).filter((field) => TELLING.includes(field)));
  const alone = columns.filter(({ heading }) => keyOf(heading)).length === 1;
  return NAMING.some((field) => fields.has(field)) && (fields.size > 1 || alone);
}
