import { MAX_STACK_PHOTOS } from '@forestry/core/documents/photo';
import { stackVolume } from '@forestry/core/timber/log-stack';
import { allowedSteps, STACK_STATUSES } from '@forestry/core/timber/status';
import { DEFAULT_CONVERSION_FACTOR } from '@forestry/core/timber/volume';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { ChoiceField } from '@/components/form/fields';
import { filled, NumberField, NumberListField } from '@/components/form/number-fields';
import { RecordForm } from '@/components/form/record-form';
import { PhotosField, savePhotos } from '@/components/photos/photos-field';
import { LinkedRecords } from '@/components/projects/linked-records';
import { useMayDelete } from '@/components/projects/use-may-delete';
import { CLASS_FIELDS, ClassFields } from '@/components/timber/class-fields';
import { PlaceField } from '@/components/form/place-field';
import { areMeasurements, VolumeSummary } from '@/components/timber/volume-summary';
import { Columns } from '@/components/ui/layout';
import { useRecord } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { common } from '@forestry/core/locales/common';
import { timber } from '@forestry/core/locales/timber';
import { useMe } from '@/stores/session';

/** Only the chosen method's measurements are saved. */
function toInput(values: FieldValues): FieldValues {
  return values.method === 'section'
    ? { ...values, heightsM: filled(values.heightsM), volumeM3: undefined }
    : { ...values, lengthM: null, widthM: null, heightsM: null, conversionFactor: undefined };
}

function volumeOf(values: FieldValues): number | undefined {
  const input = toInput(values);
  const { lengthM, widthM, heightsM, conversionFactor, volumeM3 } = input;
  const used =
    input.method === 'section'
      ? [lengthM, widthM, ...heightsM, conversionFactor ?? DEFAULT_CONVERSION_FACTOR]
      : [volumeM3];
  return areMeasurements(used) ? stackVolume(input) : undefined;
}

export function StackFormScreen({ route }: StaticScreenProps<{ id?: string; woodListId?: string }>): ReactElement {
  const t = useText();
  const { id, woodListId } = route.params;
  const { role } = useMe();
  const status = useRecord('logStack', id)?.status;
  const statuses = status
    ? STACK_STATUSES.filter((step) => step === status || allowedSteps(status, role).includes(step))
    : [];
  const mayDelete = useMayDelete('logStack', id);
  return (
    <RecordForm
      entity="logStack"
      id={id}
      scope={woodListId}
      title={t(timber.stack)}
      defaults={{ woodListId, method: 'section', conversionFactor: DEFAULT_CONVERSION_FACTOR }}
      remember={CLASS_FIELDS}
      toInput={toInput}
      alsoSave={savePhotos}
      deletable={mayDelete && status === 'new'}
      summary={<VolumeSummary volumeOf={volumeOf} />}
    >
      {status && (
        <ChoiceField
          name="status"
          label={t(common.status)}
          options={statuses.map((value) => ({ value, label: t(timber[value]) }))}
        />
      )}
      <ClassFields />
      <Measurements />
      <PhotosField ownerId={id} max={MAX_STACK_PHOTOS} />
      <PlaceField automatic={!id} />
      {id && <LinkedRecords link={{ stackId: id }} />}
    </RecordForm>
  );
}

function Measurements(): ReactElement {
  const t = useText();
  const method = useWatch({ name: 'method' });
  const methods = (['section', 'estimate'] as const).map((value) => ({ value, label: t(timber[value]) }));
  return (
    <>
      <ChoiceField name="method" label={t(timber.method)} options={methods} />
      {method === 'estimate' ? (
        <NumberField name="volumeM3" label={t(timber.volumeM3)} />
      ) : (
        <>
          <Columns>
            <NumberField belowThousand name="lengthM" label={t(timber.lengthM)} />
            <NumberField belowThousand name="widthM" label={t(timber.widthM)} />
          </Columns>
          <NumberListField
            name="heightsM"
            label={t(timber.heightsM)}
            boxes={3}
            itemLabel={(n) => t(timber.height, { n })}
            addLabel={t(timber.addHeight)}
          />
          <NumberField name="conversionFactor" label={t(timber.conversionFactor)} />
        </>
      )}
    </>
  );
}
