import { useRef, type ReactElement } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import { isSignature, type Stroke } from './ink';

export interface SignaturePadProps {
  label: string;
  /** After each stroke, once there is more than taps, with the whole signature as a PNG data URL. */
  onDrawn(dataUrl: string): void;
}

const WITHOUT_BUTTONS = '.m-signature-pad--footer { display: none }';

/** Black on white in either theme, as it will be printed. It fills its parent. */
export function SignaturePad({ label, onDrawn }: SignaturePadProps): ReactElement {
  const pad = useRef<SignatureViewRef>(null);
  function onStrokes(json: string): void {
    const strokes: { points: Stroke }[] = JSON.parse(json);
    if (isSignature(strokes.map(({ points }) => points))) pad.current?.readSignature();
  }
  return (
    <SignatureCanvas
      ref={pad}
      backgroundColor="white"
      webStyle={WITHOUT_BUTTONS}
      webviewProps={{ accessibilityLabel: label }}
      onEnd={() => pad.current?.getData()}
      onGetData={onStrokes}
      onOK={onDrawn}
    />
  );
}
