import { isRule, ruleOf, WEEKDAYS } from '../../tasks/rule';
import { vocabulary, wordsOf } from '../text';

const ruleNamed = vocabulary({
  'FREQ=DAILY': 'daily, täglich, quotidien, chaque jour, giornaliero, ogni giorno',
  'FREQ=WEEKLY': 'weekly, wöchentlich, hebdomadaire, chaque semaine, settimanale, ogni settimana',
  'FREQ=MONTHLY': 'monthly, monatlich, mensuel, chaque mois, mensile, ogni mese',
  'FREQ=MONTHLY;INTERVAL=3': 'quarterly, vierteljährlich, trimestriel, trimestrale',
  'FREQ=MONTHLY;INTERVAL=6': 'half-yearly, halbjährlich, semestriel, semestrale',
  'FREQ=YEARLY': 'yearly, annually, jährlich, annuel, chaque année, annuale, ogni anno',
});

const meaningOf = vocabulary<string>({
  every: 'every, each, jeden, jede, jedes, alle, chaque, tous, toutes, ogni',
  filler: 'and, on, und, am, et, le, les, e, il',
  DAILY: 'day, days, tag, tage, jour, jours, giorno, giorni',
  WEEKLY: 'week, weeks, woche, wochen, semaine, semaines, settimana, settimane',
  MONTHLY: 'month, months, monat, monate, mois, mese, mesi',
  YEARLY: 'year, years, jahr, jahre, an, ans, année, années, anno, anni',
  MO: 'monday, mon, montag, lundi, lundis, lunedì',
  TU: 'tuesday, tue, dienstag, mardi, mardis, martedì',
  WE: 'wednesday, wed, mittwoch, mercredi, mercredis, mercoledì',
  TH: 'thursday, thu, donnerstag, jeudi, jeudis, giovedì',
  FR: 'friday, fri, freitag, vendredi, vendredis, venerdì',
  SA: 'saturday, sat, samstag, samedi, samedis, sabato',
  SU: 'sunday, sun, sonntag, dimanche, dimanches, domenica',
});

/** Whether the text begins as "every Monday" does. */
export const soundsLikeRepeat = (text: string): boolean => meaningOf(wordsOf(text)[0] ?? '') === 'every';

/** "Every 2 weeks", "jeden Montag und Freitag". A word that is not known could change the meaning, so none may be. */
function spokenRule(text: string): string {
  const meanings = wordsOf(text).map((word) => meaningOf(word) ?? word);
  const phrase = meanings.filter((meaning) => meaning !== 'filler').join(' ');
  const pattern = new RegExp(`^every(?:(?: (\\d+))? ([A-Z]+LY))?((?: (?:${WEEKDAYS.join('|')}))*)$`);
  const [, interval, frequency = 'WEEKLY', days = ''] = pattern.exec(phrase) ?? [];
  if (!pattern.test(phrase) || phrase === 'every' || (days && frequency !== 'WEEKLY')) return '';
  return ruleOf({ FREQ: frequency, INTERVAL: interval, BYDAY: days.trim().replace(/ /g, ',') });
}

/** The rule for a repeat in words, or for an RRULE. */
export function readRepeat(text: string): string | undefined {
  const rule = ruleNamed(text) ?? (spokenRule(text) || text.toUpperCase().replace(/^RRULE:/, ''));
  return isRule(rule) ? rule : undefined;
}
