import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { IconButton } from './button';
import { Sheet } from './sheet';

/** A header's rarer actions, as buttons with words in a sheet. It closes by itself when one leads to another screen. */
export function Menu({ label, children }: { label: string; children(close: () => void): ReactNode }): ReactElement {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  useEffect(() => navigation.addListener('blur', () => setOpen(false)), [navigation]);
  return (
    <>
      <IconButton icon="more-vert" label={label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}
