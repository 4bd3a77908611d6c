import { Module } from '@nestjs/common';
import { ExportService } from './export.service.js';
import { ImportService } from './import.service.js';
import { SourceRecordsRepository } from './source-records.repository.js';
import { SpotSyncService } from './spot-sync.service.js';
import { SpotTableRepository } from './spot-table.repository.js';

@Module({
  providers: [
    ImportService,
    ExportService,
    SpotSyncService,
    SourceRecordsRepository,
    SpotTableRepository,
  ],
})
export class ImportModule {}
