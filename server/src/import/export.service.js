import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service.js';
import { formatSpotsCsv } from './csv/format-spots-csv.js';
import { formatStats } from './format-stats.js';
import { SpotTableRepository } from './spot-table.repository.js';

/** The commands that only read spots. Each resolves to text. */
@Injectable()
@Dependencies(DatabaseService, SpotTableRepository)
export class ExportService {
  constructor(database, spotsRepository) {
    this.database = database;
    this.spotsRepository = spotsRepository;
  }

  async exportCsv() {
    return formatSpotsCsv(await this.spotsRepository.findSpots(this.database));
  }

  async exportStats() {
    return formatStats(await this.spotsRepository.countSpots(this.database));
  }
}
