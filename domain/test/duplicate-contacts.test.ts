import { describeDuplicateContact, findDuplicateContacts } from '../src/contacts';

const dana: any = {
  id: '1',
  name: 'Dana Ruiz',
  email: 'Dana@Example.com',
  phone: '(540) 555-0142',
};
const blankContact: any = { id: '2', name: 'Lee Park', email: '', phone: '' };
const contacts = [dana, blankContact];

describe('findDuplicateContacts', () => {
  it.each([
    { email: ' dana@example.COM ' },
    { phone: '540.555.0142' },
    { phone: '+1 540-555-0142' },
  ])('matches %j', (candidate) => {
    expect(findDuplicateContacts(candidate, contacts)).toEqual([dana]);
  });

  it('does not match blank values', () => {
    expect(findDuplicateContacts({ email: '', phone: '()' }, contacts)).toEqual([]);
  });

  it('excludes the contact being edited', () => {
    expect(findDuplicateContacts(dana, contacts)).toEqual([]);
  });
});

describe('describeDuplicateContact', () => {
  it('names only the matching fields', () => {
    const candidate = { email: 'other@example.com', phone: '5405550142' };

    expect(describeDuplicateContact(candidate, dana)).toBe(
      'Dana Ruiz already has this phone number.',
    );
  });
});
