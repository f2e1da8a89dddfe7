import type { ReactElement } from 'react';

export function TodayTasks(): ReactElement | null {
  return null;
}
