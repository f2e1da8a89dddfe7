import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useField } from '@/components/form/form';
import { Button } from '@/components/ui/button';
import { Labelled } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { useText } from '@/hooks/use-text';
import { locate } from '@/lib/location';
import { timber } from '@/locales/timber';

/** The position by GPS. With `automatic`, it is looked for as the form opens. Saving never waits for it. */
export function LocationField({ automatic }: { automatic: boolean }): ReactElement {
  const t = useText();
  const { setValue } = useFormContext();
  const lat = useField<number>('lat');
  const lon = useField<number>('lon');
  const [state, setState] = useState<'locating' | 'denied' | 'unavailable' | undefined>(
    automatic && !lat.value ? 'locating' : undefined,
  );

  // `setValue` is no change by the user, so a form that was only opened leaves no draft.
  const onResult = useEffectEvent((position: Awaited<ReturnType<typeof locate>>) => {
    if (typeof position === 'string') return setState(position);
    setValue('lat', position.lat);
    setValue('lon', position.lon);
    setState(undefined);
  });
  useEffect(() => {
    let wanted = state === 'locating';
    if (wanted) void locate().then((position) => wanted && onResult(position));
    return () => void (wanted = false);
  }, [state]);

  return (
    <Labelled label={t(timber.location)} hint={state && t(timber[state])} error={lat.error ?? lon.error}>
      {lat.value && lon.value ? (
        <Text variant="figure">{`${lat.value.toFixed(5)}, ${lon.value.toFixed(5)}`}</Text>
      ) : null}
      <Button
        icon="my-location"
        label={t(timber.locate)}
        disabled={state === 'locating'}
        onPress={() => setState('locating')}
      />
    </Labelled>
  );
}
