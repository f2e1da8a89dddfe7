import type { ReactElement } from 'react';

export function ReportMoreRows(): ReactElement | null {
  return null;
}
