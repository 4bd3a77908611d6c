const MAINS_TAG_NAMES = [
  'socket:nema_1_15',
  'socket:nema_5_15',
  'power_supply',
  'service:electricity',
];
const BATTERY_RENTAL =
  /power[ _]?bank|batter(y|ies)|charge ?spot|チャージスポット|充レン|バッテリー/i;

/** True for a vehicle charger or a battery rental, whatever sockets it has. */
export function isOtherChargingService(tags) {
  return (
    tags.amenity === 'charging_station' ||
    BATTERY_RENTAL.test(tags.amenity ?? '') ||
    (isChargingPoint(tags) &&
      ((tags.rental ?? 'no') !== 'no' ||
        BATTERY_RENTAL.test(
          [tags.name, tags.brand, tags.operator, tags.vending].join(),
        )))
  );
}

export function isChargingPoint(tags) {
  return tags.amenity === 'device_charging_station';
}

/** Returns a record's `hasOutlet` and `pcFriendly`. */
export function readOutletTags(tags) {
  const hasMains = readMainsValue(tags);
  const isUsbOnly = isChargingPoint(tags) && !hasMains;
  const isLocker =
    tags.lockable === 'yes' ||
    tags.locker === 'yes' ||
    /locker/.test(tags.amenity ?? '');
  const hasNoSeats = tags.indoor_seating === 'no' || tags.takeaway === 'only';
  return {
    hasOutlet: isChargingPoint(tags) || hasMains,
    pcFriendly: isUsbOnly || isLocker || hasNoSeats ? false : null,
  };
}

function readMainsValue(tags) {
  const values = MAINS_TAG_NAMES.map(tagName => tags[tagName]);
  if (
    tags['service:electricity'] === 'limited' ||
    values.some(value => value === 'yes' || Number(value) > 0)
  ) {
    return true;
  }
  return values.some(value => value === 'no' || value === '0') ? false : null;
}
