import Big from 'big.js';
import fc from 'fast-check';
import { multiplyByRatio, roundLoadLb, toDecimal, toFixedPoint, toRatio } from '../src/loads';

describe('fixed-point amounts', () => {
  it('multiply an area and a rate without losing a digit', () => {
    const quantityArbitrary = fc.double({ min: 0.001, max: 100_000, noNaN: true });
    const property = fc.property(quantityArbitrary, quantityArbitrary, (acres, rate) => {
      const product = multiplyByRatio(toFixedPoint(rate), toRatio(acres));

      expect(toDecimal(product).toFixed()).toBe(new Big(acres).times(rate).toFixed());
    });
    fc.assert(property, { seed: 6 });
  });

  it('convert a number of any magnitude to its first 40 decimal places', () => {
    const property = fc.property(fc.double({ noNaN: true, noDefaultInfinity: true }), (value) => {
      const expected = new Big(value).round(40, Big.roundDown);

      expect(toDecimal(toFixedPoint(value)).minus(expected).toNumber()).toBe(0);
    });
    fc.assert(property, { seed: 7, examples: [[1e-7], [-0.05], [1.25e21], [1.2345e-38]] });
  });

  it('refuse a number that is not finite', () => {
    expect(() => toFixedPoint(Number.NaN)).toThrow('value must be finite, but is NaN');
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
