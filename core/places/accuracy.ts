import { z } from 'zod';

/** How far off a GPS position may be. A position that was typed, or pressed on the map, has none. */
export const accuracyM = z.number().min(0).nullish();

/** Near enough to find a stack again, and what a phone reaches under a canopy. */
const GOOD_ACCURACY_M = 15;

export const isRough = (accuracy: number | null | undefined): boolean => (accuracy ?? 0) > GOOD_ACCURACY_M;
