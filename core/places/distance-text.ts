import type { Format } from '../locales/format';

export function distanceText(metres: number, format: Format): string {
  const rounded = Math.round(metres / 10) * 10;
  return rounded < 1000 ? `${rounded}\u00a0m` : `${format.number(metres / 1000, 1, 1)}\u00a0km`;
}
