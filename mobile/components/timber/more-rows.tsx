import type { ReactElement } from 'react';

export function TimberMoreRows(): ReactElement | null {
  return null;
}
