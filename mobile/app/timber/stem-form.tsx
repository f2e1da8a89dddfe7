import { stemVolume } from '@forestry/core/timber/volume';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { filled, NumberField, NumberListField } from '@/components/form/number-fields';
import { RecordForm } from '@/components/form/record-form';
import { CLASS_FIELDS, ClassFields } from '@/components/timber/class-fields';
import { areMeasurements, VolumeSummary } from '@/components/timber/volume-summary';
import { useText } from '@/hooks/use-text';
import { timber } from '@/locales/timber';

function volumeOf({ lengthM, diametersCm }: FieldValues): number | undefined {
  const diameters = filled(diametersCm);
  return areMeasurements([lengthM]) && areMeasurements(diameters) ? stemVolume(lengthM, diameters) : undefined;
}

export function StemFormScreen({ route }: StaticScreenProps<{ id?: string; woodListId?: string }>): ReactElement {
  const t = useText();
  const { id, woodListId } = route.params;
  return (
    <RecordForm
      entity="stem"
      id={id}
      scope={woodListId}
      title={t(timber.stem)}
      defaults={{ woodListId }}
      remember={CLASS_FIELDS}
      toInput={(values) => ({ ...values, diametersCm: filled(values.diametersCm) })}
      deletable
      summary={<VolumeSummary volumeOf={volumeOf} />}
    >
      <ClassFields />
      <NumberField name="lengthM" label={t(timber.lengthM)} />
      <NumberListField
        name="diametersCm"
        label={t(timber.diametersCm)}
        boxes={2}
        itemLabel={(n) => t(timber.diameter, { n })}
        addLabel={t(timber.addDiameter)}
      />
    </RecordForm>
  );
}
