import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { CONTENT_COLUMN, OUTLINE, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import type { Option } from './chips';
import { Text } from './text';

/** The parts of one screen. They take a second line before one is out of sight. */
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
    <View role="tablist" style={styles.bar}>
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
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: OUTLINE.rule,
    borderColor: colors.rule,
  },
  tab: {
    minHeight: SIZE.touch,
    minWidth: SIZE.mainAction,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderBottomWidth: OUTLINE.thick,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.outline },
  pressed: { backgroundColor: colors.sunken },
}));
