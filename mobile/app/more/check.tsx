import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PART_NAMES } from '@/components/check/parts';
import { describeOutcome, resultText } from '@/components/check/result-text';
import { useCheck } from '@/components/check/use-check';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useText } from '@/hooks/use-text';
import { shareFile } from '@/lib/files/share';
import { useAwake } from '@/lib/host/keep-awake';
import { check } from '@/locales/check';

const MARKS = {
  waiting: { name: 'check-box-outline-blank', color: 'secondaryText' },
  current: { name: 'pending', color: 'primary' },
  passed: { name: 'check-box', color: 'primary' },
  failed: { name: 'error', color: 'danger' },
  denied: { name: 'block', color: 'danger' },
  absent: { name: 'remove', color: 'secondaryText' },
} as const;

export function CheckScreen(): ReactElement {
  const t = useText();
  const { outcomes, current, trial, start } = useCheck();
  useAwake(!!current);
  const isDone = PART_NAMES.every((part) => outcomes[part]);
  const share = (): Promise<void> => shareFile('check.txt', 'text/plain', [resultText(t, outcomes)]);
  const footer = (
    <>
      {/* Here it is always in view, which a camera and a web view need in order to draw. */}
      {trial && <View style={styles.trial}>{trial}</View>}
      <Button
        kind={isDone ? 'quiet' : 'primary'}
        label={t(isDone ? check.again : check.start)}
        disabled={!!current}
        onPress={start}
      />
      {isDone && <Button kind="primary" icon="share" label={t(check.share)} onPress={share} />}
    </>
  );
  return (
    <Screen title={t(check.title)} layout="rows" footer={footer}>
      <Column padded>
        <Text variant="detail">{t(check.explanation)}</Text>
      </Column>
      {PART_NAMES.map((part) => {
        const outcome = outcomes[part];
        const isCurrent = part === current;
        return (
          <Row
            key={part}
            picture={<Icon {...MARKS[outcome?.state ?? (isCurrent ? 'current' : 'waiting')]} />}
            title={t(check[part])}
            detail={[outcome && describeOutcome(t, outcome), isCurrent && t(check.trying)]}
          />
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({ trial: { width: 120, height: 120, alignSelf: 'center' } });
