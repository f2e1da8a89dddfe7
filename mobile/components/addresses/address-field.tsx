import type { ReactElement } from 'react';

export function AddressField(_props: { name: string; label: string; optional?: boolean }): ReactElement | null {
  return null;
}
