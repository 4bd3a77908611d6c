import { removeWardName } from '../area-names.js';

// All types share one scale, on which a municipality lies between its one-line stations and its junctions.
const CITY_SIZE_WEIGHT = 3;
const LINE_DOUBLING_BONUS = 12;
const MUNICIPALITY_BONUS = 5;
const MAJOR_AIRPORT_IMPORTANCE = 42;
const AIRPORT_IMPORTANCE = 22;
const LOCATED_TOWN_BONUS = 1;

/** The number of businesses with their own postal code approximates size, which no source gives. */
const getSize = ({ businessCodeCount }) => Math.log2(1 + businessCodeCount);

const IMPORTANCE_FUNCTIONS = {
  station: (station, city) =>
    CITY_SIZE_WEIGHT * getSize(city) +
    LINE_DOUBLING_BONUS * Math.log2(station.lineCount),
  airport: airport =>
    airport.isMajor ? MAJOR_AIRPORT_IMPORTANCE : AIRPORT_IMPORTANCE,
  municipality: municipality =>
    CITY_SIZE_WEIGHT * getSize(municipality) + MUNICIPALITY_BONUS,
  town: (town, city) =>
    getSize(town) +
    getSize(city) +
    (town.isApproximate ? 0 : LOCATED_TOWN_BONUS),
};

/** Returns every place of the gazetteer with its `placeType`, `area` and `parent` municipality, most important first. */
export function rankPlaces({ municipalities, stations, airports, towns }) {
  const municipalitiesByArea = new Map(
    municipalities.map(municipality => [
      municipality.prefecture + municipality.name,
      municipality,
    ]),
  );
  const annotatePlaces = (placeType, places) =>
    places.map(place => {
      const area = place.prefecture + (place.municipality ?? place.name);
      const parent = municipalitiesByArea.get(area);
      const city = municipalitiesByArea.get(removeWardName(area));
      return {
        placeType,
        area,
        parent,
        importance: IMPORTANCE_FUNCTIONS[placeType](place, city),
        ...place,
      };
    });
  return [
    ...annotatePlaces('station', stations),
    ...annotatePlaces('airport', airports),
    ...annotatePlaces('municipality', municipalities),
    ...annotatePlaces(
      'town',
      towns.filter(town => town.name !== ''),
    ),
  ].sort((first, second) => second.importance - first.importance);
}
