import { z } from 'zod';
import type { BaseRecord } from './base';
import { createOptionalTextSchema, createRequiredTextSchema, idListSchema } from './fields';

export const contactSchema = z.object({
  name: createRequiredTextSchema('Enter a name.'),
  organization: createOptionalTextSchema(),
  role: createOptionalTextSchema(),
  email: createOptionalTextSchema().refine(
    (email) => email === '' || z.regexes.email.test(email),
    'Enter an email address, such as name@example.com.',
  ),
  phone: createOptionalTextSchema(60),
  projectIds: idListSchema,
});

export interface Contact extends BaseRecord, z.output<typeof contactSchema> {}
