import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';

/** Optional fields, out of the way until they are asked for. */
export function MoreFields({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const [open, setOpen] = useState(false);
  if (open) return <>{children}</>;
  return <Button kind="quiet" icon="expand-more" label={label} onPress={() => setOpen(true)} />;
}
