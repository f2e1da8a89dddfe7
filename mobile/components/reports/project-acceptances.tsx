import type { ReactElement } from 'react';

export function ProjectAcceptances(_props: { projectId: string }): ReactElement | null {
  return null;
}
