import { MAX_READING_CM, MIN_READING_CM, type Reading } from '@forestry/core/timber/caliper';
import type { Stem } from '@forestry/core/timber/stem';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import pLimit from 'p-limit';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useField, useSubmit } from '@/components/form/form';
import { filled, NumberListField, type Typed } from '@/components/form/number-fields';
import { Button } from '@/components/ui/button';
import { useFormat, useText } from '@/hooks/use-text';
import { useAwake } from '@/lib/host/keep-awake';
import { tapFeedback } from '@/lib/input/haptics';
import { caliper } from '@/locales/caliper';
import { timber } from '@forestry/core/locales/timber';
import { onReading, seekCaliper, useCaliper } from '@/stores/caliper';
import { notify } from '@/stores/notices';
import { CaliperState } from './caliper-state';

/**
 * A stem's diameters, typed or from the caliper. A reading takes the next free box; with `autoNext` it is the whole
 * stem, and saves it. The form's `readings` tell afterwards which diameters came from the caliper.
 */
export function DiametersField({ autoNext, lastSaved }: { autoNext: boolean; lastSaved?: Stem }): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const isPaired = useCaliper(({ paired }) => !!paired);
  const { getValues, setValue, setFocus } = useFormContext();
  const { onChange } = useField<Typed[]>('diametersCm');
  const submit = useSubmit();

  const take = useEffectEvent(async ({ diameterCm, inRange }: Reading) => {
    const limits = { min: MIN_READING_CM, max: MAX_READING_CM };
    if (!inRange) return notify(t(caliper.outOfRange, { value: format.number(diameterCm), ...limits }));
    setValue('readings', [...(getValues('readings') ?? []), diameterCm]);
    onChange([...(autoNext ? [] : filled(getValues('diametersCm'))), diameterCm]);
    tapFeedback();
    if (autoNext) await submit();
  });
  useEffect(() => {
    if (!focused) return;
    // A reading that comes while the last is being saved waits its turn.
    const inTurn = pLimit(1);
    return onReading((reading) => void inTurn(() => take(reading)));
  }, [focused]);
  // After a typed stem the next is typed too. After a caliper's, the keyboard stays shut.
  useEffect(() => {
    if (lastSaved?.source === 'manual') setFocus('diametersCm');
  }, [lastSaved, setFocus]);
  useEffect(() => (isPaired ? seekCaliper() : undefined), [isPaired]);
  // A caliper's readings are no touches, so the screen would lock between two stems.
  useAwake(focused && (isPaired || autoNext));

  return (
    <>
      <NumberListField
        name="diametersCm"
        label={t(timber.diametersCm)}
        boxes={2}
        itemLabel={(n) => t(timber.diameter, { n })}
        addLabel={t(timber.addDiameter)}
        // A caliper in keyboard mode types the next diameter into the same box. The browser knows only the older prop.
        submitBehavior="submit"
        blurOnSubmit={false}
      />
      {isPaired ? (
        <CaliperState />
      ) : (
        <Button icon="bluetooth" label={t(caliper.pair)} onPress={() => navigation.navigate('Caliper')} />
      )}
    </>
  );
}
