import type { ReactElement } from 'react';

export function ImportButton(_props: { entity: 'address' | 'task' }): ReactElement | null {
  return null;
}
