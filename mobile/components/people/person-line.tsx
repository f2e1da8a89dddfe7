import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';

/** Reminds a manager whose time this is. It shows nothing for their own. */
export function PersonLine({ name }: { name: string | undefined }): ReactElement | null {
  return name ? <Notice icon="person" text={name} /> : null;
}
