import { Injectable } from '@nestjs/common';
import { getFieldValue } from '@siltline/domain/schemas';
import type { ResourceName } from '@siltline/domain/schemas';
import type { Actor } from '../auth/actor';
import { formatCsv, formatCsvRows } from '../csv/format-csv';
import { Database } from '../database/database';
import { RecordListService } from '../records/record-list.service';
import { isExported, listExportColumns } from './export-columns';
import type { ExportBatch, ExportColumn } from './export-columns';
import { loadMissingLabels } from './reference-labels';
import type { ReferenceLabel } from './reference-labels';

/**
 * `listQuery` is the query of `GET /:resource`. The first chunk of a file is yielded only after
 * the query has run, so that an invalid one can still be answered with an error.
 */
@Injectable()
export class ExportsService {
  constructor(
    private readonly database: Database,
    private readonly recordLists: RecordListService,
  ) {}

  async *streamCsv(
    actor: Actor,
    resource: ResourceName,
    listQuery: object,
  ): AsyncGenerator<string> {
    const columns = this.listColumns(actor, resource);
    let prefix = formatCsv(
      columns.map(({ header }) => header),
      [],
    );
    for await (const batch of this.readBatches(actor, resource, listQuery)) {
      yield (
        prefix +
        formatCsvRows(
          batch.items.map((record) => columns.map(({ getValue }) => getValue(record, batch))),
        )
      );
      prefix = '';
    }
    if (prefix) yield prefix;
  }

  async *streamGeoJson(
    actor: Actor,
    resource: ResourceName,
    listQuery: object,
  ): AsyncGenerator<string> {
    const columns = this.listColumns(actor, resource).filter(({ isShape }) => !isShape);
    const opening = `{"type":"FeatureCollection","name":"${resource}","features":[\n`;
    let isEmpty = true;
    for await (const batch of this.readBatches(actor, resource, listQuery)) {
      const features = batch.items.map((record) =>
        JSON.stringify({
          type: 'Feature',
          geometry: getFieldValue(record, 'boundary') ?? getFieldValue(record, 'location'),
          properties: Object.fromEntries(
            columns.map(({ key, getValue }) => [key, getValue(record, batch)]),
          ),
        }),
      );
      yield (isEmpty ? opening : ',\n') + features.join(',\n');
      isEmpty = false;
    }
    yield `${isEmpty ? opening : '\n'}]}\n`;
  }

  private listColumns({ organizationId, settings }: Actor, resource: ResourceName): ExportColumn[] {
    const { catalog } = this.database.getRecordStore(organizationId);
    return listExportColumns(resource, catalog[resource], settings.timeZone);
  }

  private async *readBatches(
    actor: Actor,
    resource: ResourceName,
    listQuery: object,
  ): AsyncGenerator<ExportBatch> {
    const store = this.database.getRecordStore(actor.organizationId);
    const columns = store.catalog[resource].filter(isExported);
    const labelsById = new Map<string, ReferenceLabel>();
    for await (const views of this.recordLists.streamRecords(actor, resource, listQuery, columns)) {
      // `updatedSince` also selects deleted records.
      const items = views.filter((record) => !record.deletedAt);
      await loadMissingLabels(store, items, labelsById);
      if (items.length > 0) yield { items, labelsById };
    }
  }
}
