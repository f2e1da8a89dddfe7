import { exactSum, roundedProduct } from '../numbers/decimal';

export const DEFAULT_CONVERSION_FACTOR = 0.7;
export const MAX_ESTIMATE_M3 = 500;

/** Huber's formula on the mean diameter, with no bark deduction. */
export function stemVolume(lengthM: number, diametersCm: readonly number[]): number {
  const meanM = diametersCm.reduce((sum, diameter) => sum + diameter, 0) / diametersCm.length / 100;
  return roundedProduct([Math.PI / 4, meanM, meanM, lengthM]);
}

export function sectionVolume(lengthM: number, widthM: number, heightsM: readonly number[], factor: number): number {
  return roundedProduct([lengthM, widthM, exactSum(heightsM), factor], heightsM.length);
}

const LOOSE_PER_SOLID = 2.8;

/** Rm: the stack as it lies, with the air between the logs. */
export const stackedVolume = (lengthM: number, widthM: number, heightsM: readonly number[]): number =>
  sectionVolume(lengthM, widthM, heightsM, 1);

/** Srm: the wood once it is chipped. */
export const looseVolume = (solidM3: number): number => roundedProduct([solidM3, LOOSE_PER_SOLID]);
