import { Module } from '@nestjs/common';
import { PlacesImportRepository } from './places-import.repository.js';
import { PlacesImportService } from './places-import.service.js';

@Module({ providers: [PlacesImportService, PlacesImportRepository] })
export class PlacesImportModule {}
