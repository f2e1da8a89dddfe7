import { dateIn } from '../calendar/zone';
import type { Change, RuleContext } from '../records/entity';
import { sameValue } from '../records/parse';
import type { CostCentre } from './cost-centre';
import { rateOn } from './rates';
import type { TimeEntry } from './time-entry';

function rateInForce(centre: CostCentre, { userId, start }: TimeEntry, context: RuleContext): number {
  if (!centre.rates) return centre.rate;
  return rateOn(centre, dateIn(start, context.timeZone), context.get('user', userId)?.staffCategory);
}

const hasHad = ({ rate, rates, pastRates = [] }: CostCentre, claimed: number): boolean =>
  claimed === rate || pastRates.includes(claimed) || !!rates?.some(({ value }) => value === claimed);

/** An entry keeps its rate until it is moved to another cost centre, or to a day on which another rate is in force. */
export function fillInRate({ before, after, given }: Change<TimeEntry>, context: RuleContext): void {
  const centre = context.get('costCentre', after.costCentreId);
  if (!centre) return;
  const inForce = rateInForce(centre, after, context);
  if (!before || before.costCentreId !== after.costCentreId) {
    const typed = given.rate === given.standardRate ? undefined : given.rate;
    after.standardRate = inForce;
    after.rate = typed ?? inForce;
  } else if (rateInForce(centre, before, context) !== inForce) {
    const typed = after.rate === after.standardRate ? undefined : after.rate;
    after.standardRate = inForce;
    after.rate = typed ?? inForce;
  } else {
    // Repricing, and its Undo, name another of the cost centre's rates.
    const claimed = given.standardRate;
    after.standardRate = typeof claimed === 'number' && hasHad(centre, claimed) ? claimed : before.standardRate;
    after.rate ??= after.standardRate;
  }
}

const WORK_FIELDS = ['projectId', 'costCentreId', 'start', 'end', 'overrun', 'note', 'lat', 'lon', 'source'] as const;

/** Whether all that a change does is give an entry the rate that is now in force on its day. */
export function isRepricing({ op, before, after }: Change<TimeEntry>, context: RuleContext): boolean {
  if (op !== 'update' || !before || before.deleted || after.deleted) return false;
  if (before.standardRate === after.standardRate || after.rate !== after.standardRate) return false;
  if (!WORK_FIELDS.every((field) => sameValue(before[field], after[field]))) return false;
  const centre = context.get('costCentre', after.costCentreId);
  return !!centre && after.rate === rateInForce(centre, after, context);
}
