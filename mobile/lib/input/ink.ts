export type Stroke = readonly { x: number; y: number }[];

/** About a centimetre. A gloved tap slides a few points, and initials are many times longer. */
const MIN_INK_POINTS = 60;

/** Whether the strokes are more than taps on the pad. */
export function isSignature(strokes: readonly Stroke[]): boolean {
  let length = 0;
  for (const stroke of strokes) {
    for (const [index, point] of stroke.entries()) {
      const previous = stroke[index - 1] ?? point;
      length += Math.hypot(point.x - previous.x, point.y - previous.y);
    }
  }
  return length >= MIN_INK_POINTS;
}
