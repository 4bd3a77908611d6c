import { SPOT_ID_PATTERN } from '../../spots/spots.schema.js';
import { parseClosedStoreName } from '../closed-store-name.js';
import { ImportError } from '../import-error.js';
import { SOURCE_KINDS, SourceRecord } from '../source-record.js';
import { normalizeLine, quoteValue } from '../text.js';
import { REQUIRED_FIELD_NAMES } from './columns.js';

const NULLABLE_FIELD_NAMES = [
  'nameEn',
  'postalCode',
  'outletNote',
  'hasWifi',
  'lastVerifiedAt',
];

/** Returns the row's values that are Spot fields without conversion. The schedule needs parsing. */
export function selectSpotFields(values) {
  const { id, chain, hasOutlet, hours, closedDays, hoursNote, ...fields } =
    values;
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([fieldName, value]) =>
        value !== null || NULLABLE_FIELD_NAMES.includes(fieldName),
    ),
  );
}

/** @param {import('./parse-csv-rows.js').CsvRow} row */
export function createCsvRecord({ origin, values }, sourceName) {
  assertRequiredColumns(origin, values);
  const isExported = Boolean(values.sourceName);
  return new SourceRecord({
    origin,
    kind: SOURCE_KINDS.csv,
    sourceName,
    key: values.id && normalizeLine(values.id),
    spotId:
      isExported && SPOT_ID_PATTERN.test(values.id ?? '') ? values.id : null,
    name: normalizeLine(values.name),
    ...parseClosedStoreName(values.name),
    nameEn: values.nameEn && normalizeLine(values.nameEn),
    brand: values.chain,
    category: values.category,
    lat: values.lat,
    lng: values.lng,
    address: values.address && normalizeLine(values.address),
    postalCode: values.postalCode,
    prefecture: values.prefecture,
    isInsideGate: values.isInsideGate,
    ...readOutletEvidence(values),
    outletNote: values.outletNote && normalizeLine(values.outletNote),
    pcFriendly: values.pcFriendly,
    hasWifi: values.hasWifi,
    ...readHoursTexts(values, isExported),
    closedDaysText: values.closedDays,
    lastVerifiedAt: values.lastVerifiedAt,
    exportedFields: isExported ? selectSpotFields(values) : null,
  });
}

function assertRequiredColumns(origin, values) {
  const missingFieldNames = REQUIRED_FIELD_NAMES.filter(
    fieldName => !(fieldName in values),
  );
  if (missingFieldNames.length > 0) {
    const idText = values.id
      ? ` (no spot has the id ${quoteValue(values.id)})`
      : '';
    throw new ImportError(
      `${origin}: the header lacks ${missingFieldNames.join(', ')}. A store${idText} needs the columns 店名, 緯度 and 経度 (or name, lat and lng).`,
    );
  }
}

/** A note such as 土日は18時まで changes the hours. An exported note is only their source text. */
function readHoursTexts({ hours, hoursNote }, isExported) {
  return hours && hoursNote && !isExported
    ? { hoursText: `${hours}\n${hoursNote}` }
    : { hoursText: hours, hoursNote };
}

/** A file without an outlet column lists only stores that have one. */
function readOutletEvidence({ hasOutlet = true, outletEvidence }) {
  return outletEvidence === 'chain' && hasOutlet !== false
    ? { hasChainOutlet: true }
    : { hasOutlet };
}
