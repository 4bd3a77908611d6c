import { PlacesImportModule } from '../places/import/places-import.module.js';
import { PlacesImportService } from '../places/import/places-import.service.js';
import { runWithService } from './run-with-service.js';

export function addPlacesCommands(program) {
  program
    .command('places:import')
    .description(
      'replace all places with the bundled gazetteer, refined by the given files',
    )
    .option(
      '--towns-file <file>',
      "Geolonia's latest.csv, for town coordinates",
    )
    .option(
      '--stations-file <file>',
      "station_database's station.csv, for current stations and their readings",
    )
    .action(async options => {
      const counts = await runWithService(
        PlacesImportModule,
        PlacesImportService,
        service => service.importPlaces(options),
      );
      console.log(
        `Imported ${counts.stationCount} stations, ${counts.airportCount} airports, ` +
          `${counts.municipalityCount} municipalities, ${counts.postalCodeCount} postal codes and ` +
          `${counts.townCount} towns (${counts.approximateTownCount} approximate).`,
      );
    });
}
