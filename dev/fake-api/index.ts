import { createMemoryRepository } from '@siltline/domain/repository';
import type { MemoryRepository } from '@siltline/domain/repository';
import { settingsSchema } from '@siltline/domain/schemas';
import type { AxiosAdapter } from 'axios';
import { v4 as generateId } from 'uuid';
import { FakeAccounts } from './accounts';
import { createFaultyAdapter } from './faults';
import type { Fault, FaultSelector } from './faults';
import { createFakeOrganization } from './organization';
import type { FakeOrganization, FakePhotoFile } from './organization';
import { createRouterAdapter } from './router';

export * from './faults';
export type { FakeOrganization, FakePhotoFile };

export interface FakeApi {
  adapter: AxiosAdapter;
  accounts: FakeAccounts;
  /** Creates an organization without users. Whoever accepts the invitation becomes its admin. */
  createOrganization(values: { name: string; timeZone: string }): {
    organization: FakeOrganization;
    invitationCode: string;
  };
  /** Serves `repository`, which must hold a settings record. All its users get `password`. */
  addOrganization(seed: {
    repository: MemoryRepository;
    password: string;
    photoFiles?: Map<string, FakePhotoFile>;
  }): FakeOrganization;
  /** Applies a fault to every request, or to those that a function selects. `null` ends it. */
  setFault(fault: Fault | FaultSelector | null): void;
}

/** An in-memory Siltline API that runs in Node, in a browser and on a phone. */
export function createFakeApi({
  getNow = () => new Date(),
}: { getNow?: () => Date } = {}): FakeApi {
  const accounts = new FakeAccounts(getNow);
  let selectFault: FaultSelector = () => null;

  return {
    adapter: createFaultyAdapter(createRouterAdapter(accounts), (...request) =>
      selectFault(...request),
    ),
    accounts,

    createOrganization({ name, timeZone }) {
      const repository = createMemoryRepository();
      const now = getNow().toISOString();
      const baseFields = {
        id: generateId(),
        createdAt: now,
        createdBy: null,
        updatedAt: now,
        deletedAt: null,
      };
      repository.putRecord('settings', {
        ...baseFields,
        ...settingsSchema.parse({ organizationName: name, timeZone }),
      });
      const organization = createFakeOrganization(repository, getNow);
      return { organization, invitationCode: accounts.createInvitation(organization, null) };
    },

    addOrganization({ repository, password, photoFiles }) {
      const organization = createFakeOrganization(repository, getNow);
      organization.photoFiles = new Map(photoFiles);
      for (const { id, email } of repository.listRecords('users')) {
        accounts.loginsByEmail.set(email, { organization, userId: id, password });
      }
      return organization;
    },

    setFault(fault) {
      selectFault = typeof fault === 'function' ? fault : () => fault;
    },
  };
}
