import type { ReactElement } from 'react';

export function TaskReminders(): ReactElement | null {
  return null;
}
