import { fromBase64 } from '@exodus/bytes/base64.js';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { FieldProps } from '@/components/form/fields';
import { useField } from '@/components/form/form';
import { Button } from '@/components/ui/button';
import { Labelled } from '@/components/ui/input';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { OUTLINE, RADIUS } from '@/constants/tokens';
import { useFileUri } from '@/hooks/use-file-uri';
import { useText } from '@/hooks/use-text';
import { themedStyles } from '@/hooks/use-theme';
import { SignaturePad } from '@/lib/input/signature-pad';
import { common } from '@forestry/core/locales/common';
import { reports } from '@forestry/core/locales/reports';
import { useEngine } from '@/stores/session';

/** Its value is the key of a PNG among the device's files. */
export function SignatureField({ name, label, hint }: FieldProps): ReactElement {
  const t = useText();
  const styles = useStyles();
  const engine = useEngine();
  const { value, onChange, error } = useField<string>(name);
  const uri = useFileUri(value);
  const [signing, setSigning] = useState(false);

  async function keep(dataUrl: string): Promise<void> {
    onChange(await engine.files.add(fromBase64(dataUrl.split(',')[1]!)));
    setSigning(false);
  }
  return (
    <Labelled label={label} error={error} hint={hint}>
      {uri ? <Image source={{ uri }} accessibilityLabel={label} contentFit="contain" style={styles.preview} /> : null}
      <Button icon="draw" label={t(value ? reports.signAgain : reports.sign)} onPress={() => setSigning(true)} />
      {signing && <SignatureSheet label={label} onSigned={keep} onClose={() => setSigning(false)} />}
    </Labelled>
  );
}

interface SheetProps {
  label: string;
  onSigned(dataUrl: string): Promise<void>;
  onClose(): void;
}

/** The pad is in the sheet's footer, where a stroke cannot be taken for scrolling. */
function SignatureSheet({ label, onSigned, onClose }: SheetProps): ReactElement {
  const t = useText();
  const styles = useStyles();
  const [{ round, drawn }, set] = useState<{ round: number; drawn?: string }>({ round: 0 });
  return (
    <Sheet
      title={label}
      layout="rows"
      onClose={onClose}
      footer={
        <Column gap="sm">
          <View style={styles.pad}>
            <SignaturePad key={round} label={label} onDrawn={(dataUrl) => set({ round, drawn: dataUrl })} />
          </View>
          <Button kind="quiet" label={t(reports.startOver)} onPress={() => set({ round: round + 1 })} />
          <Button kind="primary" icon="check" label={t(common.ok)} disabled={!drawn} onPress={() => onSigned(drawn!)} />
        </Column>
      }
    >
      {null}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => {
  const frame = { borderWidth: OUTLINE.thin, borderColor: colors.outline, borderRadius: RADIUS.control };
  return { pad: { ...frame, height: 200 }, preview: { ...frame, height: 120, backgroundColor: 'white' } };
});
