import { Injectable } from '@nestjs/common';
import { createFeatureSet } from '@siltline/domain/map';
import type { FeatureSet } from '@siltline/domain/map';
import type { Actor } from '../auth/actor';
import { Database } from '../database/database';
import { readMapFeatures, readMapVersion } from './map-records';

interface CacheEntry {
  version: string;
  featureSet: Promise<FeatureSet>;
}

/**
 * Keeps each organization's features in memory, so that panning reads no records. Every request
 * checks the version in the database, which keeps several API processes consistent.
 */
@Injectable()
export class MapService {
  private readonly entriesByOrganizationId = new Map<string, CacheEntry>();

  constructor(private readonly database: Database) {}

  async getFeatureSet({ organizationId, today }: Actor): Promise<FeatureSet> {
    const store = this.database.getRecordStore(organizationId);
    const version = `${today} ${await readMapVersion(store)}`;
    const entry = this.entriesByOrganizationId.get(organizationId);
    if (entry?.version === version) return entry.featureSet;

    const featureSet = readMapFeatures(store, today).then(createFeatureSet);
    this.entriesByOrganizationId.set(organizationId, { version, featureSet });
    featureSet.catch(() => this.entriesByOrganizationId.delete(organizationId));
    return featureSet;
  }
}
