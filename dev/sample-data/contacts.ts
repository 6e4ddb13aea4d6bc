import type { RecordWriter } from './timeline';

type ContactRow = [name: string, organization: string];

export const TOWN_CONTACT_NAME = 'Walter Kemp';

export const CONTACT_ROWS_BY_ROLE = {
  Owner: [
    ['Margaret Ashby', 'Ashby Land Company'],
    ['Tom Delacroix', 'Piedmont Homes'],
    ['Renee Okafor', 'Stonebridge Properties'],
    ['Victor Halloran', 'Halloran & Sons Development'],
    ['Sunita Mehra', 'Gateway Partners'],
    ['Carl Lindqvist', 'Three Oaks Holdings'],
    ['Yvonne Pruitt', 'Blue Ridge Community Management'],
  ],
  Engineer: [
    ['Elena Vasquez', 'Vasquez Civil Design'],
    ['James Thackeray', 'Rappahannock Engineering'],
    ['Mei-Ling Zhou', 'Contour Site Consultants'],
  ],
  Contractor: [
    ['Ray Sizemore', 'Sizemore Excavating'],
    ['DeShawn Carter', 'Red Clay Sitework'],
    ['Bonnie Tackett', 'Tackett Grading and Paving'],
    ['José Ibáñez', 'Greenline Landscape Services'],
  ],
  Resident: [
    ['Harriet Colby', ''],
    ['Omar Siddiqui', ''],
    ["Frank O'Dell", 'Friends of Alder Run'],
    ['Grace Nakamura', ''],
  ],
  'Facilities manager': [[TOWN_CONTACT_NAME, 'Alder Falls Public Works']],
} satisfies Record<string, ContactRow[]>;

export async function createContacts(writer: RecordWriter): Promise<void> {
  const contacts = Object.entries<ContactRow[]>(CONTACT_ROWS_BY_ROLE).flatMap(([role, rows]) =>
    rows.map(([name, organization]) => ({ name, organization, role })),
  );
  for (const [index, contact] of contacts.entries()) {
    const mailbox = contact.name
      .normalize('NFD')
      .toLowerCase()
      .replace(' ', '.')
      .replace(/[^a-z.]/g, '');
    await writer.createRecord('contacts', {
      ...contact,
      email: `${mailbox}@example.com`,
      // 555-0100 to 555-0199 are reserved for fiction.
      phone: `(540) 555-0${110 + index * 4}`,
    });
  }
}
