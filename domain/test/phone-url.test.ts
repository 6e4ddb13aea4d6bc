import { getPhoneUrl } from '../src/contacts';

it.each([
  ['(540) 555-0142', 'tel:5405550142'],
  ['+1 540.555.0142', 'tel:+15405550142'],
  ['540-555-0142 ext. 7', 'tel:5405550142,7'],
  ['540-555-0142, x12', 'tel:5405550142,12'],
  ['Cell 540-555-0142 or 540-555-0199', 'tel:5405550142'],
])('converts %s to %s', (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});
