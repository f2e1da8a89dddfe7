import type { ReactElement } from 'react';

export function TaskMoreRows(): ReactElement | null {
  return null;
}
