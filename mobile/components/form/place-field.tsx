import { timber } from '@forestry/core/locales/timber';
import type { Point } from '@forestry/core/places/distance';
import { formatLatLon, formatLv95 } from '@forestry/core/places/lv95';
import { readPlace } from '@forestry/core/places/typed-place';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Input, Labelled } from '@/components/ui/input';
import { Column } from '@/components/ui/layout';
import { useText } from '@/hooks/use-text';
import { locate } from '@/lib/map/location';
import { input } from '@/locales/input';
import { useField, usePrefill, useSubmit, useUnreadable } from './form';

type Search = 'automatic' | 'asked' | 'denied' | 'unavailable';

/**
 * The form's `lat` and `lon`, typed in any notation or found by GPS.
 * With `automatic`, the position is looked for as the form opens. Saving never waits for it.
 */
export function PlaceField({ automatic }: { automatic?: boolean }): ReactElement {
  const t = useText();
  const submit = useSubmit();
  const prefill = usePrefill();
  const { attach, ...lat } = useField<number>('lat');
  const lon = useField<number>('lon');
  const typed = useField<string>('typedPlace');
  const point = typeof lat.value === 'number' && typeof lon.value === 'number' && { lat: lat.value, lon: lon.value };
  const [search, setSearch] = useState<Search | undefined>(
    automatic && !point && !typed.value ? 'automatic' : undefined,
  );
  const searching = search === 'automatic' || search === 'asked';
  const problem = typed.value?.trim() ? readPlace(typed.value).problem : undefined;
  useUnreadable('lat', problem && t(input[problem]));

  function setPlace(text: string | null, place: Point | undefined): void {
    setSearch(undefined);
    typed.onChange(text);
    lat.onChange(place?.lat ?? null);
    lon.onChange(place?.lon ?? null);
  }
  const onFound = useEffectEvent((position: Awaited<ReturnType<typeof locate>>) => {
    if (typeof position === 'string') return setSearch(position);
    if (search === 'asked') return setPlace(null, position);
    prefill('lat', position.lat);
    prefill('lon', position.lon);
    setSearch(undefined);
  });
  useEffect(() => {
    let wanted = searching;
    if (wanted) void locate().then((position) => wanted && onFound(position));
    return () => void (wanted = false);
  }, [searching]);

  const grid = point ? formatLv95(point) : undefined;
  const degrees = point ? formatLatLon(point) : '';
  const understood = typed.value && grid ? `LV95 ${grid} · ${degrees}` : degrees;
  const hint = search ? t(timber[searching ? 'locating' : search]) : understood || t(input.placeHint);
  const error = lat.error ?? lon.error;
  return (
    <Column gap="sm">
      <Labelled label={t(input.coordinates)} hint={hint} error={error}>
        <Input
          ref={attach}
          label={t(input.coordinates)}
          value={typed.value ?? grid ?? degrees}
          onChangeText={(text) => setPlace(text, readPlace(text).point)}
          onSubmitEditing={submit}
          invalid={!!error}
          autoCorrect={false}
          autoCapitalize="characters"
        />
      </Labelled>
      <Button icon="my-location" label={t(timber.locate)} disabled={searching} onPress={() => setSearch('asked')} />
    </Column>
  );
}
