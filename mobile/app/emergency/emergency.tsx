import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { starterName } from '@/locales/starters';
import { useSettings } from '@/stores/settings';

export function EmergencyScreen(): ReactElement {
  const t = useText();
  const { numbers } = useSettings((settings) => settings.emergency);
  return (
    <Screen title={t(common.emergency)} without="emergency">
      {numbers.map(({ label, number }, index) => (
        <Button
          key={index}
          kind="danger"
          icon="call"
          label={`${number} ${starterName(t, label)}`}
          onPress={() => openURL(`tel:${number.replace(/[^\d+]/g, '')}`)}
        />
      ))}
    </Screen>
  );
}
