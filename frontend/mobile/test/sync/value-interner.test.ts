import { inspectionSchema } from '@siltline/domain/schemas';
import { createValueInterner } from '../../src/sync/storage/value-interner';

const PLAIN_RESPONSE = { key: 'fence', answer: 'pass', note: '', photoIds: [] };
const OTHER_VALUES = {
  key: 'inlet',
  bmpId: 'bmp-1',
  answer: 'fail',
  value: 0,
  note: 'Torn',
  photoIds: ['photo-1'],
};

function internResponses(...responses) {
  const records = responses.map((response) => ({
    responses: [JSON.parse(JSON.stringify(response))],
  }));
  records.forEach(createValueInterner() as any);
  return records.map((record) => record.responses[0]);
}

it('shares an equal response between inspections', () => {
  const [first, second] = internResponses(PLAIN_RESPONSE, PLAIN_RESPONSE);

  expect(second).toBe(first);
});

it.each(Object.keys(inspectionSchema.shape.responses.unwrap().element.shape))(
  'keeps apart responses that differ in %s',
  (field) => {
    const other = { ...PLAIN_RESPONSE, [field]: OTHER_VALUES[field] ?? 'other' };

    expect(internResponses(PLAIN_RESPONSE, other, PLAIN_RESPONSE)).toEqual([
      PLAIN_RESPONSE,
      other,
      PLAIN_RESPONSE,
    ]);
  },
);
