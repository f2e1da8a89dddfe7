import type { ReactElement } from 'react';

export function LinkedTasks(_props: {
  link: { projectId?: string; addressId?: string; stackId?: string; siteId?: string };
}): ReactElement | null {
  return null;
}
