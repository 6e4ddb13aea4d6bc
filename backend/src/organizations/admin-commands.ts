import { randomUUID } from 'node:crypto';
import { formatCount, normalizeText } from '@siltline/domain/text';
import type { Database } from '../database/database';
import { createInvitation } from '../users/invitations';
import { createOrganization } from './create-organization';

export interface CommandOptions {
  name: string;
  'time-zone': string;
  email: string;
}

interface AdminCommand {
  name: string;
  requiredOptions: (keyof CommandOptions)[];
  /** Returns the text to print. */
  run(database: Database, options: CommandOptions): Promise<string>;
}

/** The code is alone on the last line, for scripts. */
async function describeNewInvitation(
  database: Database,
  organizationId: string,
  email: string | null,
): Promise<string> {
  const { invitationCode, expiresAt } = await createInvitation(database, organizationId, email);
  return `Sign in before ${expiresAt} with a new password and this one-time code:\n${invitationCode}`;
}

export const ADMIN_COMMANDS: AdminCommand[] = [
  {
    name: 'create-organization',
    requiredOptions: ['name', 'time-zone'],
    async run(database, { name, 'time-zone': timeZone }) {
      const { id } = await createOrganization(database, { name, timeZone });
      const invitationText = await describeNewInvitation(database, id, null);
      return `Created ${name}. Its first user becomes the administrator.\n${invitationText}`;
    },
  },
  {
    name: 'create-invitation',
    requiredOptions: ['email'],
    async run(database, options) {
      const email = normalizeText(options.email);
      const user = await database.prisma.user.findUnique({ where: { email } });
      if (!user) throw new Error(`No user has the email address ${email}.`);
      return describeNewInvitation(database, user.organizationId, email);
    },
  },
  {
    name: 'mark-restored',
    requiredOptions: [],
    async run({ prisma }) {
      const { count } = await prisma.organizationClock.updateMany({
        data: { epoch: randomUUID() },
      });
      return `The phones of ${formatCount(count, 'organization')} will download all records again.`;
    },
  },
];
