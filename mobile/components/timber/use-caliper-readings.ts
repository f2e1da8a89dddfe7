import { MAX_READING_CM, MIN_READING_CM, type Reading } from '@forestry/core/timber/caliper';
import { useIsFocused } from '@react-navigation/native';
import pLimit from 'p-limit';
import { useEffect, useEffectEvent } from 'react';
import { useFormat, useText } from '@/hooks/use-text';
import { useAwake } from '@/lib/host/keep-awake';
import { caliper } from '@/locales/caliper';
import { onReading, seekCaliper, useCaliper } from '@/stores/caliper';
import { notify } from '@/stores/notices';

/** Connects the paired caliper, and hands over its diameters while this screen is in front. */
export function useCaliperReadings(onDiameter: (diameterCm: number) => Promise<void>, staysAwake: boolean): void {
  const t = useText();
  const format = useFormat();
  const focused = useIsFocused();
  const isPaired = useCaliper(({ paired }) => !!paired);
  const take = useEffectEvent(async ({ diameterCm, inRange }: Reading) => {
    const limits = { min: MIN_READING_CM, max: MAX_READING_CM };
    if (inRange) await onDiameter(diameterCm);
    else notify(t(caliper.outOfRange, { value: format.number(diameterCm), ...limits }));
  });
  useEffect(() => {
    if (!focused) return;
    // A reading that comes while the last is being saved waits its turn.
    const inTurn = pLimit(1);
    return onReading((reading) => void inTurn(() => take(reading)));
  }, [focused]);
  useEffect(() => (isPaired ? seekCaliper() : undefined), [isPaired]);
  // A caliper's readings are no touches, so the screen would lock between two stems.
  useAwake(focused && (isPaired || staysAwake));
}
