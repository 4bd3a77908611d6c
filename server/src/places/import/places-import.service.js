import { Dependencies, Injectable } from '@nestjs/common';
import {
  readBundledAirports,
  readBundledMunicipalities,
  readBundledStations,
  readBundledTowns,
} from '../bundled-gazetteer.js';
import { createTableRows } from './place-rows.js';
import { PlacesImportRepository } from './places-import.repository.js';
import { refineStations } from './stations-file.js';
import { refineTowns } from './towns-file.js';

@Injectable()
@Dependencies(PlacesImportRepository)
export class PlacesImportService {
  constructor(placesImportRepository) {
    this.placesImportRepository = placesImportRepository;
  }

  /** Replaces all places with the bundled gazetteer, refined by each file that is given, and returns their counts. */
  async importPlaces({ townsFile, stationsFile }) {
    const municipalities = await readBundledMunicipalities();
    const airports = await readBundledAirports();
    let stations = await readBundledStations();
    if (stationsFile !== undefined) {
      stations = await refineStations(stations, municipalities, stationsFile);
    }
    let towns = await readBundledTowns();
    if (townsFile !== undefined) {
      towns = await refineTowns(towns, municipalities, townsFile);
    }
    const tableRows = createTableRows({
      municipalities,
      stations,
      airports,
      towns,
    });
    await this.placesImportRepository.replacePlaces(tableRows);

    const townRows = tableRows.placeRows.filter(
      row => row.place_type === 'town',
    );
    return {
      stationCount: stations.length,
      airportCount: airports.length,
      municipalityCount: municipalities.length,
      townCount: townRows.length,
      approximateTownCount: townRows.filter(row => row.is_approximate).length,
      postalCodeCount: new Set(
        tableRows.postalCodeRows.map(row => row.postal_code),
      ).size,
    };
  }
}
