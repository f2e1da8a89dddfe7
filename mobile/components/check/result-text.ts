import type { Translate } from '@forestry/core/locales/phrase';
import Constants from 'expo-constants';
import type { Outcome } from '@/lib/check/outcome';
import { describeSystem } from '@/lib/check/system';
import { check } from '@/locales/check';
import { useDeviceLog } from '@/stores/device-log';
import { PART_NAMES } from './parts';
import type { Outcomes } from './use-check';

export const describeOutcome = (t: Translate, { state, detail }: Outcome): string =>
  [t(check[state]), detail].filter(Boolean).join(' · ');

/** The result for whoever looks after the app. It names no person, firm, server, position or record. */
export function resultText(t: Translate, outcomes: Outcomes): string {
  const { errors, backgroundSyncAt } = useDeviceLog.getState();
  const { name, version, sdkVersion } = Constants.expoConfig ?? {};
  const parts = PART_NAMES.map((part) => {
    const outcome = outcomes[part];
    return `${t(check[part])}: ${outcome ? describeOutcome(t, outcome) : '–'}`;
  });
  return [
    `${name} ${version}, Expo ${sdkVersion}`,
    describeSystem(),
    new Date().toISOString(),
    '',
    ...parts,
    '',
    `${t(check.lastBackgroundSync)}: ${backgroundSyncAt ?? '–'}`,
    `${t(check.lastErrors)}:${errors.length === 0 ? ' –' : ''}`,
    ...errors.map(({ at, kind }) => `${at} ${kind}`),
    '',
  ].join('\n');
}
