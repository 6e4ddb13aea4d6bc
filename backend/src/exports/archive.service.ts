import { createReadStream } from 'node:fs';
import { access } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { Injectable } from '@nestjs/common';
import { RESOURCE_NAMES } from '@siltline/domain/resources';
import type { PhotoRecord } from '@siltline/domain/schemas';
import { ZipFile } from 'yazl';
import type { Actor } from '../auth/actor';
import { Database } from '../database/database';
import { buildRowSelection, readJsonLines } from '../database/record-pages';
import type { RowSelection } from '../database/record-pages';
import type { RecordStore } from '../database/record-store';
import { formatTimestampSql, sql } from '../database/sql';
import { PhotoStorage } from '../photos/photo-storage';
import { ExportsService } from './exports.service';
import { streamSnapshotLines } from './snapshot-lines';

type StoredFile = Pick<PhotoRecord, 'id' | 'fileName' | 'contentType'>;
type AddEntry = (
  name: string,
  chunks: AsyncIterable<string | Buffer> | string[],
  options?: { compressionLevel: number },
) => Promise<void>;

/** The highest level that uses zlib's fast matching. */
const FAST_COMPRESSION = { compressionLevel: 3 };
const NO_COMPRESSION = { compressionLevel: 0 };

const HISTORY: RowSelection = {
  table: sql`record_history`,
  selectList: sql`id, resource, record_id AS "recordId", changed_by AS "changedBy",
    ${formatTimestampSql(sql`changed_at`)} AS "changedAt", previous_values AS "previousValues"`,
};

function getEntryName({ id, fileName, contentType }: StoredFile): string {
  const [, subtype] = /^(?:image|application)\/(\w+)$/.exec(contentType ?? '') ?? [];
  return `photos/${id}${subtype ? `.${subtype}` : path.extname(fileName).replace(/[^.\w]/g, '')}`;
}

@Injectable()
export class ArchiveService {
  constructor(
    private readonly database: Database,
    private readonly exportsService: ExportsService,
    private readonly photoStorage: PhotoStorage,
  ) {}

  /** Returns a ZIP file that is written as it is read. Destroying the stream ends the work. */
  createArchive(actor: Actor): Readable {
    const zipFile = new ZipFile();
    const output = zipFile.outputStream as Readable;
    const abortController = new AbortController();
    output.on('close', () => abortController.abort());
    zipFile.on('error', (error) => output.destroy(error));
    this.addEntries(zipFile, actor, abortController.signal).catch((error) => output.destroy(error));
    return output;
  }

  private async addEntries(zipFile: ZipFile, actor: Actor, signal: AbortSignal): Promise<void> {
    const addEntry: AddEntry = (name, chunks, options = FAST_COMPRESSION) => {
      const stream = Readable.from(chunks, { objectMode: false, signal });
      zipFile.addReadStream(stream, name, options);
      return finished(stream);
    };
    const files = await this.database.runReadTransaction(actor.organizationId, (store) =>
      this.addRecords(store, addEntry),
    );
    for (const resource of RESOURCE_NAMES) {
      await addEntry(`tables/${resource}.csv`, this.exportsService.streamCsv(actor, resource, {}));
    }
    await this.addFiles(actor.organizationId, files, addEntry);
    zipFile.end();
  }

  /** Returns the uploaded files of the same snapshot. */
  private async addRecords(store: RecordStore, addEntry: AddEntry): Promise<StoredFile[]> {
    for (const resource of RESOURCE_NAMES) {
      await addEntry(
        `records/${resource}.jsonl`,
        readJsonLines(store, buildRowSelection(store, { resource })),
      );
    }
    await addEntry('records/history.jsonl', readJsonLines(store, HISTORY));
    await addEntry('records/report-snapshots.jsonl', streamSnapshotLines(store));
    return store.listFields(
      'photo-records',
      ['id', 'fileName', 'contentType'],
      sql`record.url IS NOT NULL`,
    );
  }

  /** A file that is missing from the storage is listed, so that it does not cost the whole archive. */
  private async addFiles(
    organizationId: string,
    files: StoredFile[],
    addEntry: AddEntry,
  ): Promise<void> {
    const missingNames: string[] = [];
    for (const file of files) {
      const filePath = this.photoStorage.getFilePath(organizationId, file.id);
      await access(filePath).then(
        () => addEntry(getEntryName(file), createReadStream(filePath), NO_COMPRESSION),
        () => missingNames.push(`${getEntryName(file)}\n`),
      );
    }
    if (missingNames.length > 0) await addEntry('missing-files.txt', missingNames);
  }
}
