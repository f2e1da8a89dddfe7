import type { ReactElement } from 'react';

export function ProjectContacts(_props: { projectId: string }): ReactElement | null {
  return null;
}
