import type * as Phone from './camera-resolution';

/** 4 MP. A camera with less gives what it has. */
const WANTED = { width: { ideal: 2304 }, height: { ideal: 1728 } };
const PATIENCE_MS = 5000;
const PAUSE_MS = 50;

async function waitUntil(isDone: () => boolean): Promise<void> {
  const deadline = Date.now() + PATIENCE_MS;
  while (!isDone() && Date.now() < deadline) await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
}

/** expo-camera asks a browser for no size, and so gets 640 × 480, which is too coarse to read a page. */
export const raiseResolution: typeof Phone.raiseResolution = async (frame) => {
  const video = (frame as HTMLElement | null)?.querySelector('video');
  if (!video) return;
  await waitUntil(() => video.readyState === video.HAVE_ENOUGH_DATA);
  // expo-camera replaces the constraints one frame after the picture has come.
  await new Promise(requestAnimationFrame);
  const [track] = (video.srcObject as MediaStream | null)?.getVideoTracks() ?? [];
  if (!track) return;
  // Chromium ignores a size that comes together with constraints on focus or zoom.
  await track.applyConstraints(WANTED).catch(console.warn);
  const { width = 0, height = 0 } = track.getSettings();
  await waitUntil(() => video.videoWidth * video.videoHeight >= width * height);
};
