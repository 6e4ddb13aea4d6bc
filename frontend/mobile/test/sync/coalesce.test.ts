import { mergeChanges } from '@siltline/domain/mutations';
import fc from 'fast-check';
import { coalesceMutations, minimizeEdit } from '../../src/sync/queue/coalesce';

const responsesArbitrary = fc.uniqueArray(
  fc.record(
    { key: fc.constantFrom('a', 'b', 'c'), answer: fc.constantFrom('pass', 'fail') },
    { noNullPrototype: true },
  ),
  { selector: (response) => response.key },
);
const fieldArbitraries = {
  weather: fc.constantFrom('Dry', 'Rain'),
  overviewPhotoIds: fc.subarray(['p', 'q', 'r']),
  responses: responsesArbitrary,
};

const applyUpdate = (record, mutation) => ({ ...record, ...mergeChanges(record, mutation).values });
const ignoreOrder = ({ weather, overviewPhotoIds, responses }) => [
  weather,
  new Set(overviewPhotoIds),
  new Set(responses),
];

it('gives coalesced updates the effect of the separate ones, without a conflict', () => {
  const editsArbitrary = fc.array(fc.record(fieldArbitraries, { requiredKeys: [] }), {
    minLength: 1,
  });
  const property = fc.property(fc.record(fieldArbitraries), editsArbitrary, (original, edits) => {
    let expectedRecord = original;
    const updates = edits.map((changes): any => {
      const baseValues = Object.fromEntries(
        Object.keys(changes).map((field) => [field, expectedRecord[field]]),
      );
      expectedRecord = applyUpdate(expectedRecord, {
        resource: 'inspections',
        changes,
        baseValues,
      });
      const edit = minimizeEdit('inspections', { changes, baseValues });
      return {
        resource: 'inspections',
        operation: 'update',
        ...edit,
        dependencyIds: [],
        ruleValues: {},
        sideEffects: [],
      };
    });

    const coalescedUpdate = updates.reduce(coalesceMutations);

    expect(ignoreOrder(applyUpdate(original, coalescedUpdate))).toEqual(
      ignoreOrder(expectedRecord),
    );
    expect(mergeChanges(original, coalescedUpdate).overwrites).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
