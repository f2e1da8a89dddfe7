import type { ReactElement } from 'react';

export function ProjectSites(_props: { projectId: string }): ReactElement | null {
  return null;
}
