import { NavigationContext } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Form, FormContext } from '@/components/form/form';
import { ErrorBoundary } from '@/components/session/error-boundary';
import { OUTLINE, RADIUS, SPACE } from '@/constants/tokens';
import { useText } from '@/hooks/use-text';
import { themedStyles, useIsWide } from '@/hooks/use-theme';
import { common } from '@forestry/core/locales/common';
import { IconButton } from './button';
import { FittedText } from './fitted-text';
import { Column, Inline } from './layout';
import { useHostedSheet } from './sheet-host';
import { PaneContext } from './split';
import { Tap } from './tap';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** `padded` and `rows` scroll. `fill` takes the whole height, for a list or a picture of its own. */
  layout?: 'padded' | 'rows' | 'fill';
  footer?: ReactNode;
}

/** Rises over the screen for as long as it is rendered. It is drawn in the host, with its own screen's form and navigation. */
export function Sheet(props: Props): null {
  const [navigation, pane, form] = [use(NavigationContext), use(PaneContext), use(FormContext)];
  const panel = (
    <ErrorBoundary>
      <Panel {...props} />
    </ErrorBoundary>
  );
  const content = (
    <NavigationContext value={navigation}>
      <PaneContext value={pane}>{form ? <Form handle={form}>{panel}</Form> : panel}</PaneContext>
    </NavigationContext>
  );
  useHostedSheet({ title: props.title, onClose: props.onClose, content });
  return null;
}

function Panel({ title, onClose, children, layout = 'padded', footer }: Props): ReactElement {
  const t = useText();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const wide = useIsWide();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, wide && styles.centred]}>
      <Tap aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View
        style={[
          styles.sheet,
          layout === 'fill' && styles.fill,
          { marginTop: top + SPACE.lg, paddingBottom: bottom, marginLeft: left, marginRight: right },
        ]}
      >
        <Inline style={styles.header}>
          <FittedText variant="title" role="heading" style={styles.fill}>
            {title}
          </FittedText>
          <IconButton icon="close" label={t(common.close)} onPress={onClose} />
        </Inline>
        {layout === 'fill' ? (
          <Column grow>{children}</Column>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout === 'padded' && styles.padded}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <Column padded gap="md">
            {footer}
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center', paddingBottom: SPACE.lg },
  sheet: {
    width: '100%',
    maxWidth: 600,
    flexShrink: 1,
    borderWidth: OUTLINE.thick,
    borderColor: colors.outline,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  header: {
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.xs,
    borderBottomWidth: OUTLINE.thin,
    borderColor: colors.outline,
  },
  padded: { padding: SPACE.md, gap: SPACE.md },
}));
