import type { CameraView } from 'expo-camera';
import { useRef, type ReactElement } from 'react';
import { Camera, takePicture } from '@/components/photos/camera';
import { useText } from '@/hooks/use-text';
import { useColors } from '@/hooks/use-theme';
import type { ViewerEvent } from '@/lib/viewer/page/messages';
import { PdfView } from '@/lib/viewer/pdf-view';
import { check } from '@/locales/check';

interface CameraTrialProps {
  onPhoto(uri: string): void;
  onError(error: unknown): void;
}

/** Takes a photo as soon as the camera is ready. */
export function CameraTrial({ onPhoto, onError }: CameraTrialProps): ReactElement {
  const camera = useRef<CameraView>(null);
  function take(): void {
    if (camera.current) takePicture(camera.current).then(onPhoto, onError);
  }
  return <Camera ref={camera} onCameraReady={take} onMountError={({ message }) => onError(new Error(message))} />;
}

export function ViewerTrial({ uri, onEvent }: { uri: string; onEvent(event: ViewerEvent): void }): ReactElement {
  const t = useText();
  const { sunken } = useColors();
  return <PdfView ref={null} uri={uri} view="pdf" label={t(check.viewer)} background={sunken} onEvent={onEvent} />;
}
