import type { ReactElement } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { OUTLINE, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import type { Option } from './chips';
import { Text } from './text';

/** The parts of one screen. */
export function Tabs<T extends string>({
  tabs,
  value,
  onChange,
}: {
  tabs: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView horizontal role="tablist" style={styles.bar} showsHorizontalScrollIndicator={false}>
      {tabs.map((tab) => (
        <Pressable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={({ pressed }) => [styles.tab, tab.value === value && styles.selected, pressed && styles.pressed]}
        >
          <Text variant="heading" color={tab.value === value ? 'primary' : 'secondaryText'}>
            {tab.label}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: OUTLINE.rule, borderColor: colors.rule },
  tab: {
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderBottomWidth: OUTLINE.thick,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.outline },
  pressed: { backgroundColor: colors.sunken },
}));
