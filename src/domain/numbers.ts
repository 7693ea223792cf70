export function roundTo(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  // Adding 0 turns -0 into 0.
  return Math.round(value * factor) / factor + 0;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function isPresent<Value>(value: Value | null | undefined): value is Value {
  return value !== null && value !== undefined;
}

export function computeSum(values: readonly number[]): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum;
}

/** `values` must not be empty. */
export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** `values` must not be empty. The median of two values is their mean. */
export function computeMedian(values: readonly number[]): number {
  const sorted = [...values].sort((left, right) => left - right);
  const middleIndex = (sorted.length - 1) / 2;
  return computeMean(sorted.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** Rounded to 0.01, so that a floating-point error cannot cross a threshold. */
export function computeSpread(values: readonly number[]): number {
  return roundTo(Math.max(...values) - Math.min(...values), 2);
}
