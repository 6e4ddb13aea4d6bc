import Big from 'big.js';
import fc from 'fast-check';
import { multiplyFixedPoint, roundLoadLb, toDecimal, toFixedPoint } from '../src/loads';

describe('fixed-point amounts', () => {
  it('multiply an area and a rate without losing a digit', () => {
    const quantityArbitrary = fc.double({ min: 0.001, max: 100_000, noNaN: true });
    const property = fc.property(quantityArbitrary, quantityArbitrary, (acres, rate) => {
      const product = multiplyFixedPoint(toFixedPoint(acres), toFixedPoint(rate));

      expect(toDecimal(product).toFixed()).toBe(new Big(acres).times(rate).toFixed());
    });
    fc.assert(property, { seed: 6 });
  });

  it.each([
    [1.05, 1.1],
    [1.0499999999999998, 1],
    [-1.05, -1.1],
    [-0.04, 0],
    [0, 0],
  ])('round %d to %d', (value, expected) => {
    expect(roundLoadLb(toFixedPoint(value))).toBe(expected);
  });
});
