import type { ReactElement } from 'react';

export function OfflineKeeper(): ReactElement | null {
  return null;
}
