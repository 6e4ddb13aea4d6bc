import { Module } from '@nestjs/common';
import { InspectionPdfController } from './inspection-pdf.controller';
import { InspectionPdfService } from './inspection-pdf.service';

@Module({ controllers: [InspectionPdfController], providers: [InspectionPdfService] })
export class InspectionPdfModule {}
