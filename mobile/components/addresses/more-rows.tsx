import type { ReactElement } from 'react';

export function AddressMoreRows(): ReactElement | null {
  return null;
}
