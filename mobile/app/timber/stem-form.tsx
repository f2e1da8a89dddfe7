import { pick, sameValue } from '@forestry/core/records/parse';
import type { Stem } from '@forestry/core/timber/stem';
import { stemVolume } from '@forestry/core/timber/volume';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { filled, NumberField } from '@/components/form/number-fields';
import { RecordForm } from '@/components/form/record-form';
import { useMayDelete } from '@/components/projects/use-may-delete';
import { CLASS_FIELDS, ClassFields } from '@/components/timber/class-fields';
import { DiametersField } from '@/components/timber/diameters-field';
import { areMeasurements, VolumeSummary } from '@/components/timber/volume-summary';
import { Toggle } from '@/components/ui/chips';
import { Text } from '@/components/ui/text';
import { useFormat, useText } from '@/hooks/use-text';
import { caliper } from '@/locales/caliper';
import { timber } from '@forestry/core/locales/timber';
import { setAutoNext, useCaliper } from '@/stores/caliper';

function volumeOf({ lengthM, diametersCm }: FieldValues): number | undefined {
  const diameters = filled(diametersCm);
  return areMeasurements([lengthM]) && areMeasurements(diameters) ? stemVolume(lengthM, diameters) : undefined;
}

/** A stem counts as measured by caliper only if none of its diameters was typed. */
function toInput({ readings = [], ...values }: FieldValues, seen: Stem | undefined): FieldValues {
  const diametersCm = filled(values.diametersCm);
  if (sameValue(diametersCm, seen?.diametersCm)) return { ...values, diametersCm };
  const measured: number[] = [...readings, ...(seen?.source === 'caliper' ? seen.diametersCm : [])];
  return { ...values, diametersCm, source: diametersCm.every((cm) => measured.includes(cm)) ? 'caliper' : 'manual' };
}

export function StemFormScreen({ route }: StaticScreenProps<{ id?: string; woodListId?: string }>): ReactElement {
  const t = useText();
  const format = useFormat();
  const { id, woodListId } = route.params;
  const autoNext = useCaliper((state) => state.autoNext) && !id;
  const [last, setLast] = useState<{ n: number; stem: Stem }>();

  function startNext(stem: Stem, values: FieldValues): FieldValues {
    setLast((before) => ({ n: (before?.n ?? 0) + 1, stem }));
    return { ...pick(values, ['woodListId', 'lengthM', ...CLASS_FIELDS]), diametersCm: [] };
  }

  const saved = last && (
    <Text variant="strong" role="status">
      {t(caliper.saved, {
        n: last.n,
        diameter: last.stem.diametersCm.map((cm) => format.number(cm)).join('/'),
        volume: format.volume(last.stem.volumeM3),
      })}
    </Text>
  );
  const mayDelete = useMayDelete('stem', id);
  return (
    <RecordForm
      entity="stem"
      id={id}
      scope={woodListId}
      title={t(timber.stem)}
      defaults={{ woodListId }}
      remember={CLASS_FIELDS}
      toInput={toInput}
      onSaved={autoNext ? startNext : undefined}
      deletable={mayDelete}
      summary={
        <>
          {saved}
          <VolumeSummary volumeOf={volumeOf} />
        </>
      }
    >
      <ClassFields />
      <NumberField belowThousand name="lengthM" label={t(timber.lengthM)} />
      <DiametersField autoNext={autoNext} />
      {!id && <Toggle label={t(caliper.autoNext)} value={autoNext} onChange={setAutoNext} />}
    </RecordForm>
  );
}
