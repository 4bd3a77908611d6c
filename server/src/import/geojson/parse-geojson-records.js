import { JAPAN_BOUNDS } from '../../common/geometry.js';
import { parseDate } from '../dates.js';
import { ImportError } from '../import-error.js';
import { REASONS } from '../import-summary.js';
import {
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  SOURCE_KINDS,
  SourceRecord,
} from '../source-record.js';
import { cleanText, quoteValue } from '../text.js';
import { getGeometryCenter } from './geometry-center.js';
import { readStoreTags } from './store-tags.js';

const MAX_LENGTHS = Object.entries({
  key: MAX_NAME_LENGTH,
  name: MAX_NAME_LENGTH,
  nameEn: MAX_NAME_LENGTH,
  address: MAX_TEXT_LENGTH,
  hoursText: MAX_TEXT_LENGTH,
});

/**
 * Reads a FeatureCollection from All The Places or OpenStreetMap. A feature that gives no record
 * is counted in `summary`.
 *
 * @returns {SourceRecord[]}
 */
export function parseGeoJsonRecords(text, { path, sourceName, summary }) {
  const collection = parseCollection(text, path);
  const collectionDate = readCollectionDate(collection, path);
  const records = [];
  for (const [index, feature] of collection.features.entries()) {
    const origin = `${path} feature ${index + 1}`;
    const { record, skipReason, error } = readFeature(feature, {
      origin,
      sourceName,
      collectionDate,
    });
    if (record) {
      records.push(record);
    } else if (error) {
      summary.addOutcome('skipped', REASONS.invalid);
      summary.warnings.push(`${origin} was skipped: ${error}.`);
    } else {
      summary.addOutcome('skipped', skipReason);
    }
  }
  return records;
}

function parseCollection(text, path) {
  let collection;
  try {
    collection = JSON.parse(text);
  } catch (error) {
    throw new ImportError(`${path} is not valid JSON: ${error.message}.`);
  }
  if (!Array.isArray(collection?.features)) {
    throw new ImportError(
      `${path} is not a GeoJSON FeatureCollection: it has no "features" array.`,
    );
  }
  return collection;
}

/** Only All The Places has one. */
function readCollectionDate(collection, path) {
  const text = readTags(collection.dataset_attributes)[
    'spider:collection_time'
  ];
  const date = text && parseDate(text);
  if (text && !date) {
    throw new ImportError(
      `${path}: spider:collection_time ${quoteValue(text)} must be an ISO 8601 time.`,
    );
  }
  return date;
}

/** Returns one of `{record}`, `{skipReason}` and `{error}`. */
function readFeature(feature, { origin, sourceName, collectionDate }) {
  if (feature?.type !== 'Feature') {
    return { error: 'its type is not "Feature"' };
  }
  const tags = readTags(feature.properties);
  const storeFields = readStoreTags(tags);
  if (!storeFields) {
    return { skipReason: REASONS.notStore };
  }
  if (!feature.geometry) {
    return { skipReason: REASONS.noPosition };
  }
  const position = getGeometryCenter(feature.geometry);
  if (!position) {
    return {
      error: `geometry ${quoteValue(JSON.stringify(feature.geometry))} is malformed`,
    };
  }
  if (!isInJapan(position, tags)) {
    return { skipReason: REASONS.outsideJapan };
  }

  const isAllThePlaces = Boolean(tags['@spider'] ?? collectionDate);
  const record = new SourceRecord(storeFields, position, {
    origin,
    kind: isAllThePlaces
      ? SOURCE_KINDS.allThePlaces
      : SOURCE_KINDS.openStreetMap,
    sourceName,
    key: readKey(feature, tags),
    lastVerifiedAt: collectionDate,
  });
  const error = findLengthError(record);
  return error ? { error } : { record };
}

/** Returns the properties that are numbers or non-empty text, as text. */
function readTags(properties) {
  const tags = {};
  for (const [tagName, value] of Object.entries(properties ?? {})) {
    if (typeof value === 'string' || typeof value === 'number') {
      tags[tagName] = cleanText(String(value)) || undefined;
    }
  }
  return tags;
}

function readKey(feature, tags) {
  // A numeric id is osmium's counter, which differs between exports.
  if (typeof feature.id === 'string') {
    return cleanText(feature.id) || null;
  }
  return tags['@id'] && `${tags['@type'] ?? ''}${tags['@id']}`;
}

function isInJapan(position, tags) {
  return (
    /^(JP|Japan|日本)/i.test(tags['addr:country'] ?? 'JP') &&
    Object.entries(JAPAN_BOUNDS).every(
      ([axis, { min, max }]) => position[axis] >= min && position[axis] <= max,
    )
  );
}

function findLengthError(record) {
  for (const [fieldName, maxLength] of MAX_LENGTHS) {
    if (record[fieldName]?.length > maxLength) {
      return `${fieldName} ${quoteValue(record[fieldName])} is longer than ${maxLength} characters`;
    }
  }
  return null;
}
