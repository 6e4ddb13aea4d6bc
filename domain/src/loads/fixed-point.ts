import Big from 'big.js';

/**
 * A decimal with 40 places, as a count of 10^-40. It adds, subtracts and compares with the plain
 * operators, in a fraction of the time and memory of a `Big`. Zero is falsy, so test for `null`.
 */
export type FixedPoint = bigint;

const DECIMAL_PLACES = 40;

const powersOfTen: bigint[] = [];

function getPowerOfTen(exponent: number): bigint {
  return (powersOfTen[exponent] ??= BigInt(`1${'0'.repeat(exponent)}`));
}

export const ONE: FixedPoint = getPowerOfTen(DECIMAL_PLACES);

/** An input such as acres or an efficiency. Its few digits make it fast to multiply by. */
export interface Ratio {
  numerator: bigint;
  denominator: bigint;
}

/** Reads a number as the decimal that it prints as. */
export function toRatio(value: Big | number): Ratio {
  if (typeof value === 'number') {
    // A typed number is read without printing it. Decimals of up to 15 digits are distinct doubles.
    const millionths = Math.round(value * 1e6);
    if (Math.abs(millionths) < 1e15 && millionths / 1e6 === value) {
      return { numerator: BigInt(millionths), denominator: 1_000_000n };
    }
  }
  const match = /^(-?\d+)\.?(\d*)(?:e(.+))?$/.exec(value.toString());
  if (!match) throw new RangeError(`value must be finite, but is ${value}`);
  const [, integerDigits = '', fractionDigits = '', exponent = '0'] = match;
  const digits = BigInt(integerDigits + fractionDigits);
  const decimalPlaces = fractionDigits.length - Number(exponent);
  return decimalPlaces < 0
    ? { numerator: digits * getPowerOfTen(-decimalPlaces), denominator: 1n }
    : { numerator: digits, denominator: getPowerOfTen(decimalPlaces) };
}

/** Drops the digits past the 40th decimal place. */
export function multiplyByRatio(value: FixedPoint, { numerator, denominator }: Ratio): FixedPoint {
  return (value * numerator) / denominator;
}

export function toFixedPoint(value: Big | number): FixedPoint {
  return multiplyByRatio(ONE, toRatio(value));
}

export function toDecimal(value: FixedPoint): Big {
  return new Big(`${value}e-${DECIMAL_PLACES}`);
}

/** Drops the digits past the 40th decimal place, which a long series of BMPs produces. */
export function multiplyFixedPoint(first: FixedPoint, second: FixedPoint): FixedPoint {
  return (first * second) / ONE;
}

/** Returns a function that rounds half away from zero, and passes `null` through. */
export function createRounder(decimalPlaces: number): {
  (value: FixedPoint): number;
  (value: FixedPoint | null): number | null;
} {
  const step = getPowerOfTen(DECIMAL_PLACES - decimalPlaces);
  const halfStep = step / 2n;
  const stepsPerUnit = Number(ONE / step);

  function roundValue(value: FixedPoint): number;
  function roundValue(value: FixedPoint | null): number | null;
  function roundValue(value: FixedPoint | null): number | null {
    if (value === null) return null;
    return Number((value < 0n ? value - halfStep : value + halfStep) / step) / stepsPerUnit;
  }
  return roundValue;
}
