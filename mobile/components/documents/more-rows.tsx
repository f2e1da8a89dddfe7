import type { ReactElement } from 'react';

export function DocumentMoreRows(): ReactElement | null {
  return null;
}
