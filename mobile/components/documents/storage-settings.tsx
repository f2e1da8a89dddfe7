import type { ReactElement } from 'react';

export function StorageSettings(): ReactElement | null {
  return null;
}
