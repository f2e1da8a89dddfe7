import type { ReactElement } from 'react';

export function TimeMoreRows(): ReactElement | null {
  return null;
}
