import type { ReactElement } from 'react';

export function LinkedDocuments(_props: {
  link: { projectId?: string; addressId?: string; taskId?: string; stackId?: string };
  kind?: 'file' | 'acceptance';
}): ReactElement | null {
  return null;
}
