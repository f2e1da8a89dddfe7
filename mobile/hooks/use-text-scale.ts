import { create } from 'zustand';
import { FONT, TEXT_SCALE } from '@/constants/tokens';
import { onTextScaleChange, readTextScale } from '@/lib/input/text-scale';

const currentScale = (): number => Math.min(readTextScale(), TEXT_SCALE.most);
const useScale = create(currentScale);
onTextScaleChange(() => useScale.setState(currentScale(), true));

/** The user's text size, from the phone's or the browser's settings. The kit applies it itself, alike on both. */
export const useTextScale = (): number => useScale();

export const useIsLargeText = (): boolean => useScale((scale) => scale >= TEXT_SCALE.large);

/** Text that is large already grows by no more than body text does, as it does in iOS and Android. */
export const fontSizeAt = (size: number, scale: number): number => size + Math.min(size, FONT.md) * (scale - 1);
