import type { EpochChange } from '@forestry/core/wire/messages';
import { Failure } from '../failure';
import type { Tables } from '../storage/tables';

/** Refuses a device that last spoke to this company before a restore, and tells it how much was kept. */
export function checkEpoch(company: Pick<Tables['companies'], 'epoch' | 'past_epochs'>, epoch: string): void {
  if (epoch === company.epoch) return;
  const kept = new Map<string, number>(Object.entries(JSON.parse(company.past_epochs)));
  const change: EpochChange = { epoch: company.epoch, keptVersion: kept.get(epoch) ?? 0 };
  throw new Failure(409, 'epoch_changed', 'The server was restored from a backup. Start again from since=0.', change);
}
