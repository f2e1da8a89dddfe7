import type { ReactElement } from 'react';
import type { RecordOf } from '@forestry/core/records/types';

export function ExportButton<E extends 'address' | 'task'>(_props: {
  entity: E;
  load(): Promise<RecordOf<E>[]>;
}): ReactElement | null {
  return null;
}
