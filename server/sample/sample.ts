import type { OutboxItem } from '@forestry/core/wire/messages';

/** What each part of the sample company builds on. */
export interface Sample {
  today: string;
  now: number;
  managerId: string;
  workerId: string;
  projects: OutboxItem[];
  costCentreIds: string[];
  /** The keys of `sampleFiles`, in order. */
  fileKeys: string[];
}
