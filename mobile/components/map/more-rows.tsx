import type { ReactElement } from 'react';

export function MapMoreRows(): ReactElement | null {
  return null;
}
