import { useRef, type PointerEvent, type ReactElement } from 'react';
import { isSignature } from './ink';
import type { SignaturePadProps } from './signature-pad';

const PIXELS_PER_POINT = 2;
const PEN = { lineWidth: 5, lineCap: 'round', lineJoin: 'round' };
const STYLE = { width: '100%', height: '100%', background: 'white', touchAction: 'none', cursor: 'crosshair' };

export function SignaturePad({ label, onDrawn }: SignaturePadProps): ReactElement {
  const sized = useRef(false);
  const strokes = useRef<{ x: number; y: number }[][]>([]);

  function trace({ currentTarget: canvas, clientX, clientY, pointerId }: PointerEvent<HTMLCanvasElement>): void {
    if (!canvas.hasPointerCapture(pointerId)) return;
    strokes.current.at(-1)?.push({ x: clientX, y: clientY });
    const { left, top, width, height } = canvas.getBoundingClientRect();
    const [x, y] = [((clientX - left) / width) * canvas.width, ((clientY - top) / height) * canvas.height];
    const context = canvas.getContext('2d')!;
    context.lineTo(x, y);
    context.stroke();
    context.beginPath();
    context.moveTo(x, y);
  }

  function begin(event: PointerEvent<HTMLCanvasElement>): void {
    const canvas = event.currentTarget;
    const context = canvas.getContext('2d')!;
    // Setting the size wipes the canvas, so it is done once.
    if (!sized.current) {
      canvas.width = canvas.clientWidth * PIXELS_PER_POINT;
      canvas.height = canvas.clientHeight * PIXELS_PER_POINT;
      Object.assign(context, PEN, { fillStyle: 'white' }).fillRect(0, 0, canvas.width, canvas.height);
      sized.current = true;
    }
    strokes.current.push([]);
    canvas.setPointerCapture(event.pointerId);
    context.beginPath();
    trace(event);
  }

  function end({ currentTarget: canvas }: PointerEvent<HTMLCanvasElement>): void {
    if (isSignature(strokes.current)) onDrawn(canvas.toDataURL('image/png'));
  }

  return (
    <canvas
      role="img"
      aria-label={label}
      style={STYLE}
      onPointerDown={begin}
      onPointerMove={trace}
      onLostPointerCapture={end}
    />
  );
}
