import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OUTLINE, RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { Icon } from './icon';
import { Column, Inline } from './layout';
import { Text } from './text';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

export interface Step {
  label: string;
  state: 'done' | 'current' | 'waiting';
  /** How far the current step is, if that is known. */
  fraction?: number;
}

const ICONS = { done: 'check-box', current: 'pending', waiting: 'check-box-outline-blank' } as const;

/** Ticks off a long job, by its real progress. */
export function StepList({ steps }: { steps: readonly Step[] }): ReactElement {
  return (
    <Column gap="md">
      {steps.map(({ label, state, fraction }) => (
        <Inline key={label} gap="md">
          <Icon name={ICONS[state]} color={state === 'waiting' ? 'secondaryText' : 'primary'} />
          <Column grow gap="xs">
            <Text variant={state === 'current' ? 'strong' : 'body'}>{label}</Text>
            {state === 'current' && fraction !== undefined && <ProgressBar label={label} fraction={fraction} />}
          </Column>
        </Inline>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: SPACE.md,
    borderWidth: OUTLINE.thin,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  done: { height: '100%', backgroundColor: colors.primary },
}));
