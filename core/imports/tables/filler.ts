const NO_DATE = /^0{1,2}[./]0{1,2}[./]0{2,4}$/;
const OUTLOOK_HEADING =
  /^(e.?mail.*typ|type de messagerie|priorit|privat|privé|sensitivity|vertraulichkeit|critère de diffusion|gender|geschlecht|sexe|sesso|reminder on|erinnerung ein)/i;
const OUTLOOK_DEFAULT = /^(smtp|normale?|false|aus|faux|falso|unspecified|keine angabe|non spécifié|non specificato)$/i;

/** What Outlook writes into a column that nobody has filled in. */
export const isFiller = (heading: string, cell: string): boolean =>
  NO_DATE.test(cell) || (OUTLOOK_DEFAULT.test(cell) && OUTLOOK_HEADING.test(heading));
