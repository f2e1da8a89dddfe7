import Big from 'big.js';

/** Adds amounts that have two decimals, such as francs and cubic metres, without floating-point dust. */
export const sumHundredths = (amounts: readonly number[]): number =>
  amounts.reduce((sum, amount) => sum + Math.round(amount * 100), 0) / 100;

/** The product of the factors over the divisor, rounded half up to two decimals as on paper. */
export function roundedProduct(factors: readonly number[], divisor = 1): number {
  const hundredths = (factors.reduce((product, factor) => product * factor, 1) / divisor) * 100;
  // Floating point is right except within a hair of the half.
  if (Math.abs((hundredths % 1) - 0.5) > 1e-3) return Math.round(hundredths) / 100;
  const exact = factors.reduce((product, factor) => product.times(factor), new Big(1));
  return exact.div(divisor).round(2, Big.roundHalfUp).toNumber();
}

export const exactSum = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum.plus(value), new Big(0)).toNumber();
