import { Module } from '@nestjs/common';
import { AreaIndex } from './area-index.js';
import { readBundledMunicipalities } from './bundled-gazetteer.js';
import { PlacesController } from './places.controller.js';
import { PlacesRepository } from './places.repository.js';
import { PlacesService } from './places.service.js';

@Module({
  controllers: [PlacesController],
  providers: [
    PlacesService,
    PlacesRepository,
    {
      provide: AreaIndex,
      useFactory: async () => new AreaIndex(await readBundledMunicipalities()),
    },
  ],
})
export class PlacesModule {}
