import { Injectable, StreamableFile } from '@nestjs/common';
import { getPdfFileName } from '@siltline/domain/checklists';
import type { Actor } from '../auth/actor';
import { Database } from '../database/database';
import { PDF_CONTENT_TYPE } from '../pdf/render-pdf';
import { PhotoStorage } from '../photos/photo-storage';
import { loadPrintedInspection } from './load-printed-inspection';
import { listPrintedPhotos, renderInspectionPdf } from './render-inspection-pdf';
import { resizePhotos } from './resize-photos';

@Injectable()
export class InspectionPdfService {
  constructor(
    private readonly database: Database,
    private readonly photoStorage: PhotoStorage,
  ) {}

  async createPdf(
    { organizationId, settings }: Actor,
    id: string,
    submissionNumber?: number,
  ): Promise<StreamableFile> {
    const { timeZone } = settings;
    const inspection = await this.database.runReadTransaction(organizationId, (store) =>
      loadPrintedInspection(store, { id, submissionNumber, settings }),
    );
    const pdf = await renderInspectionPdf({
      ...inspection,
      inspectionId: id,
      printedAt: new Date().toISOString(),
      resizedPhotos: resizePhotos(listPrintedPhotos(inspection), (photoId) =>
        this.photoStorage.getFilePath(organizationId, photoId),
      ),
    });
    const { permitNo } = inspection.currentProject;
    const fileName = getPdfFileName(inspection.content, { permitNo, timeZone, submissionNumber });
    return new StreamableFile(pdf, {
      type: PDF_CONTENT_TYPE,
      disposition: `attachment; filename="${fileName}"`,
    });
  }
}
