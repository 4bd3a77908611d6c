import { CHAINS } from './chains.mjs';
import { createStationSpot } from './createStationSpot.mjs';
import { filterWithinRadius } from './geometry.mjs';
import { createRandom } from './random.mjs';
import { SHIBUYA_POSITION, SHIBUYA_SPOTS } from './shibuyaSpots.mjs';

const SEED = 1500002;
const SPOT_COUNT = 2500;
const SHIBUYA_SPOT_COUNT = 62;
const MIN_PREFECTURE_SPOT_COUNT = 12;
const SHIBUYA_RADIUS_METERS = 3000;
const TOWN_RADIUS_METERS = 1000;
const UPDATED_AT = '2026-12-21T00:00:00.000Z';
const METROPOLITAN_PREFECTURES = [
  '北海道',
  '宮城県',
  '埼玉県',
  '千葉県',
  '東京都',
  '神奈川県',
  '愛知県',
  '京都府',
  '大阪府',
  '兵庫県',
  '福岡県',
];

const getMunicipalityKey = place => place.prefecture + place.municipality;

/** Many lines and many offices with their own postal code indicate a city center. */
function getStationWeight({ lineCount, prefecture }, nearbyTowns) {
  const officeCodes = nearbyTowns.flatMap(town => town.postalCodes.slice(1));
  const regionFactor = METROPOLITAN_PREFECTURES.includes(prefecture) ? 5 : 1;
  return regionFactor * lineCount ** 2 * Math.cbrt(1 + officeCodes.length);
}

function createWeightedStations(stations, towns) {
  const townsByMunicipality = {};
  for (const town of towns) {
    townsByMunicipality[getMunicipalityKey(town)] ??= [];
    townsByMunicipality[getMunicipalityKey(town)].push(town);
  }
  return stations.map(station => {
    const nearbyTowns = filterWithinRadius(
      townsByMunicipality[getMunicipalityKey(station)] ?? [],
      station,
      TOWN_RADIUS_METERS,
    );
    return {
      ...station,
      nearbyTowns,
      weight: getStationWeight(station, nearbyTowns),
    };
  });
}

/** Returns fictional spots near `stations`, with addresses in `towns`. The same input gives the same spots. */
export function generateSampleSpots(stations, towns) {
  const random = createRandom(SEED);
  const spotsByName = new Map(SHIBUYA_SPOTS.map(spot => [spot.name, spot]));

  function addSpots(candidateStations, spotCount) {
    const targetSize = spotsByName.size + spotCount;
    while (spotsByName.size < targetSize) {
      const spot = createStationSpot(
        random,
        random.selectWeightedItem(candidateStations),
        random.selectWeightedItem(CHAINS),
      );
      if (!spotsByName.has(spot.name)) {
        spotsByName.set(spot.name, spot);
      }
    }
  }

  const weightedStations = createWeightedStations(stations, towns);
  const shibuyaStations = filterWithinRadius(
    weightedStations,
    SHIBUYA_POSITION,
    SHIBUYA_RADIUS_METERS,
  );
  const otherStations = weightedStations.filter(
    station => !shibuyaStations.includes(station),
  );

  // Equal weights spread these spots over the preview's first screen.
  addSpots(
    shibuyaStations.map(station => ({ ...station, weight: 1 })),
    SHIBUYA_SPOT_COUNT - SHIBUYA_SPOTS.length,
  );
  for (const prefecture of new Set(
    stations.map(station => station.prefecture),
  )) {
    addSpots(
      otherStations.filter(station => station.prefecture === prefecture),
      MIN_PREFECTURE_SPOT_COUNT,
    );
  }
  addSpots(otherStations, SPOT_COUNT - spotsByName.size);

  return [...spotsByName.values()].map((spot, index) => ({
    id: `sample-${String(index + 1).padStart(4, '0')}`,
    ...spot,
    sourceName: 'samples',
    updatedAt: UPDATED_AT,
  }));
}
