import { formatLv95 } from '@forestry/core/places/lv95';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useField } from '@/components/form/form';
import { Button } from '@/components/ui/button';
import { Labelled } from '@/components/ui/input';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useText } from '@/hooks/use-text';
import { locate } from '@/lib/location';
import { timber } from '@/locales/timber';

/**
 * The position by GPS. With `automatic`, it is looked for as the form opens. Saving never waits for it.
 * `children` are fields in which it can be typed.
 */
export function LocationField({ automatic, children }: { automatic: boolean; children?: ReactNode }): ReactElement {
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

  const point = typeof lat.value === 'number' && typeof lon.value === 'number' && { lat: lat.value, lon: lon.value };
  const grid = point && formatLv95(point);
  const hint = state && t(timber[state]);
  const finding = (
    <>
      {grid && <Text variant="detail">{`LV95 ${grid}`}</Text>}
      <Button
        icon="my-location"
        label={t(timber.locate)}
        disabled={state === 'locating'}
        onPress={() => setState('locating')}
      />
    </>
  );
  // Typed fields have labels and errors of their own.
  return children ? (
    <Column gap="sm">
      {children}
      {finding}
      {hint && <Text variant="detail">{hint}</Text>}
    </Column>
  ) : (
    <Labelled label={t(timber.location)} hint={hint} error={lat.error ?? lon.error}>
      {point && <Text variant="figure">{`${point.lat.toFixed(5)}, ${point.lon.toFixed(5)}`}</Text>}
      {finding}
    </Labelled>
  );
}
