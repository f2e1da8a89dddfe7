import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { CoveredProps, LayerProps } from './layer';

/** In a browser a `Modal` is a dialog, which holds the focus and closes on Escape. */
export function Layer({ label, onClose, covered, children }: LayerProps): ReactElement {
  return (
    <Modal transparent visible onRequestClose={onClose} aria-label={label} aria-hidden={covered}>
      {children}
    </Modal>
  );
}

export const UnderLayers = ({ children }: CoveredProps): ReactElement => <>{children}</>;
