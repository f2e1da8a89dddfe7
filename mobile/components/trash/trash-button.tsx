import type { ReactElement } from 'react';

export function TrashButton(_props: { entity: 'address' | 'task' | 'document' }): ReactElement | null {
  return null;
}
