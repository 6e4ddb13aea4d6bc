import type { Contact } from '../schemas';
import { normalizeText } from '../text';

/** `id` is that of the contact being edited, which is never its own duplicate. */
export interface ContactCandidate {
  id?: string;
  email?: string;
  phone?: string;
}

/** Keeps the digits, without the country code of a North American number. */
export function normalizePhone(phone: string): string {
  return phone.replace(/\D/g, '').replace(/^1(?=\d{10}$)/, '');
}

function listMatchingFields(candidate: ContactCandidate, contact: ContactCandidate): string[] {
  const email = normalizeText(candidate.email ?? '');
  const phone = normalizePhone(candidate.phone ?? '');
  const labels: string[] = [];
  if (email && email === normalizeText(contact.email ?? '')) labels.push('email');
  if (phone && phone === normalizePhone(contact.phone ?? '')) labels.push('phone number');
  return labels;
}

/** Contacts with the email or phone of `candidate`, ignoring letter case and phone punctuation. */
export function findDuplicateContacts<Item extends ContactCandidate>(
  candidate: ContactCandidate,
  contacts: readonly Item[],
): Item[] {
  return contacts.filter(
    (contact) => contact.id !== candidate.id && listMatchingFields(candidate, contact).length > 0,
  );
}

export function describeDuplicateContact(candidate: ContactCandidate, duplicate: Contact): string {
  const fields = listMatchingFields(candidate, duplicate).join(' and ');
  return `${duplicate.name} already has this ${fields}.`;
}
