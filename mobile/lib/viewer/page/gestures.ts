/** Zooms by a factor, around a point of the window or else its middle. */
export type Zoom = (factor: number, origin?: [x: number, y: number]) => void;

/** Smaller steps would be rounded away. */
const SMALLEST_STEP = 0.04;
const WHEEL_PIXELS_PER_DOUBLING = 400;

function spreadOf([first, second]: TouchList): { distance: number; middle: [number, number] } {
  const [a, b] = [first!, second!];
  return {
    distance: Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY),
    middle: [(a.clientX + b.clientX) / 2, (a.clientY + b.clientY) / 2],
  };
}

/** Two fingers, and Ctrl with the wheel, which is also how a touchpad reports a pinch. */
export function zoomByGesture(element: HTMLElement, zoom: Zoom): void {
  let distance = 0;
  let pending = 1;
  const step = (event: Event, factor: number, origin: [number, number]): void => {
    event.preventDefault();
    pending *= factor;
    if (Math.abs(pending - 1) < SMALLEST_STEP) return;
    zoom(pending, origin);
    pending = 1;
  };
  const onTouch = (event: TouchEvent): void => {
    if (event.touches.length !== 2) return;
    const spread = spreadOf(event.touches);
    if (event.type === 'touchmove' && distance > 0) step(event, spread.distance / distance, spread.middle);
    distance = spread.distance;
  };
  const onWheel = (event: WheelEvent): void => {
    if (event.ctrlKey) step(event, 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING), [event.clientX, event.clientY]);
  };
  element.addEventListener('touchstart', onTouch, { passive: true });
  element.addEventListener('touchmove', onTouch, { passive: false });
  element.addEventListener('wheel', onWheel, { passive: false });
}
