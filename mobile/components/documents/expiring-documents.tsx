import type { ReactElement } from 'react';

export function ExpiringDocuments(): ReactElement | null {
  return null;
}
