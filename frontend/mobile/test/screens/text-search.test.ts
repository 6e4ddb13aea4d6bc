import fc from 'fast-check';
import { createTextSearch } from '../../src/components/text-search';

const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', ' '), maxLength: 5 });

it('finds the texts that contain every word, whatever was searched before', () => {
  fc.assert(
    fc.property(fc.array(textArbitrary), fc.array(textArbitrary), (texts, queries) => {
      const findMatches = createTextSearch(texts, (text) => text);

      for (const query of queries) {
        const words = query.split(' ');
        const expectedTexts = texts.filter((text) => words.every((word) => text.includes(word)));
        expect(findMatches(query)).toEqual(expectedTexts.sort());
      }
    }),
  );
});

it('returns the earlier result when a character is deleted', () => {
  const findMatches = createTextSearch(['oak ridge', 'old mill'], (text) => text);
  const earlierMatches = findMatches('o');
  findMatches('oa');

  expect(findMatches('o')).toBe(earlierMatches);
});
