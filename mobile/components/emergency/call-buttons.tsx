import { callUrl } from '@forestry/core/addresses/phone';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { useText } from '@/hooks/use-text';
import { callLabel } from '@forestry/core/emergency/call-label';
import { useSettings } from '@/stores/settings';

export function CallButtons(): ReactElement {
  const t = useText();
  const { numbers } = useSettings((settings) => settings.emergency);
  return (
    <Column gap="sm">
      {numbers.map(({ label, number }, index) => (
        <Button
          key={index}
          kind={index === 0 ? 'danger' : 'outline'}
          icon="call"
          label={`${number} ${callLabel(t, { label, number })}`}
          onPress={() => openURL(callUrl(number))}
        />
      ))}
    </Column>
  );
}
