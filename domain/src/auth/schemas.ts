/** The inputs of the sign-in, invitation and password forms, which the server validates too. */
import { z } from 'zod';
import { createOptionalTextSchema, createRequiredTextSchema } from '../schemas';

export const MIN_PASSWORD_LENGTH = 8;
// bcrypt ignores everything past 72 bytes of UTF-8.
const MAX_PASSWORD_LENGTH = 72;

const emailSchema = createRequiredTextSchema('Enter an email address.')
  .toLowerCase()
  .regex(z.regexes.html5Email, 'Enter an email address, such as name@example.com.')
  .meta({ example: 'name@example.com' });

const existingPasswordSchema = z.string('Enter your password.').min(1, 'Enter your password.');

const newPasswordSchema = z
  .string('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

/** With an `invitationCode`, `password` is a new password. */
export const signInSchema = z
  .object({
    email: emailSchema,
    password: existingPasswordSchema,
    invitationCode: createOptionalTextSchema(),
    displayName: createOptionalTextSchema(),
  })
  .superRefine(({ password, invitationCode }, context) => {
    const issue = invitationCode && newPasswordSchema.safeParse(password).error?.issues[0];
    if (issue) context.addIssue({ code: 'custom', path: ['password'], message: issue.message });
  });

export const passwordChangeSchema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});

export const invitationSchema = z.object({ email: emailSchema });
