import { MAX_READING_CM, MIN_READING_CM } from './caliper';

// The rules allow these values, but they are more often a wrong unit than wood. A form asks back.

const USUAL_MOST = { stemLengthM: 30, sectionSideM: 100, sectionHeightM: 8, sectionM3: 1000 };

export function isUnusualStem(lengthM: number, diametersCm: readonly number[]): boolean {
  return lengthM > USUAL_MOST.stemLengthM || diametersCm.some((cm) => cm < MIN_READING_CM || cm > MAX_READING_CM);
}

export function isUnusualSection(sidesM: readonly number[], heightsM: readonly number[], volumeM3: number): boolean {
  const isHuge = Math.max(...sidesM) > USUAL_MOST.sectionSideM || Math.max(...heightsM) > USUAL_MOST.sectionHeightM;
  return isHuge || volumeM3 > USUAL_MOST.sectionM3 || volumeM3 === 0;
}
