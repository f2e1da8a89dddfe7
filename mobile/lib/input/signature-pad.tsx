import { useRef, type ReactElement } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

export interface SignaturePadProps {
  label: string;
  /** After each stroke, with the whole signature as a PNG data URL. */
  onDrawn(dataUrl: string): void;
}

const WITHOUT_BUTTONS = '.m-signature-pad--footer { display: none }';

/** Black on white in either theme, as it will be printed. It fills its parent. */
export function SignaturePad({ label, onDrawn }: SignaturePadProps): ReactElement {
  const pad = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={pad}
      backgroundColor="white"
      webStyle={WITHOUT_BUTTONS}
      webviewProps={{ accessibilityLabel: label }}
      onEnd={() => pad.current?.readSignature()}
      onOK={onDrawn}
    />
  );
}
