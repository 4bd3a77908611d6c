import { getClosingWarning } from '../domain/closingWarning';
import { getClosedWeekdays } from '../domain/hoursTable';
import { getOpenStatus, hasUnverifiedHours } from '../domain/openingHours';
import { joinParts } from './text';
import { formatOpenStatus } from './timeText';

/** The outlet notes that have a translation. Any other note is shown as the operator wrote it. */
const OUTLET_NOTE_KEYS = new Map([
  ['カウンター席', 'counter'],
  ['窓側の席', 'window'],
  ['壁側の席', 'wall'],
  ['テーブル席', 'table'],
  ['全席', 'all'],
  ['一部の席', 'some'],
  ['USBのみ', 'usb'],
]);

/** What the time determines about a spot, as primitives, so that a memoized row can compare them. */
export function getOpeningSummary({ spot, distanceMeters }, nowMs, t) {
  const openStatus = getOpenStatus(spot, nowMs);
  return {
    openState: openStatus.state,
    openLabel: formatOpenStatus(spot, openStatus, nowMs, t),
    closingWarning: getClosingWarning(openStatus, distanceMeters, nowMs),
    mayDifferOnHoliday: openStatus.mayDifferOnHoliday,
  };
}

/**
 * The open state, followed by each reason why the spot may not serve the user.
 *
 * @returns {import('../components/common/BadgeList').Badge[]}
 */
export function getStatusBadges(
  spot,
  { openState, openLabel, closingWarning, mayDifferOnHoliday },
  t,
) {
  return [
    { tone: openState === 'unknown' ? 'info' : openState, label: openLabel },
    closingWarning && {
      tone: 'warning',
      icon: 'warning',
      label: t(`hours.${closingWarning}`),
    },
    spot.status === 'flagged' && { tone: 'warning', label: t('spot.flagged') },
    spot.isInsideGate && {
      tone: 'warning',
      icon: 'ticket',
      label: t('spot.insideGate'),
    },
    mayDifferOnHoliday && {
      tone: 'warning',
      label: t('hours.mayDifferOnHoliday'),
    },
  ].filter(Boolean);
}

/** The status badges for the card and the detail screen, which also qualify unverified hours. */
export function getDetailedStatusBadges(entry, nowMs, t) {
  const [openBadge, ...warningBadges] = getStatusBadges(
    entry.spot,
    getOpeningSummary(entry, nowMs, t),
    t,
  );
  const unverifiedBadges = hasUnverifiedHours(entry.spot)
    ? [{ tone: 'closed', label: t('hours.notVerified') }]
    : [];
  return [openBadge, ...unverifiedBadges, ...warningBadges];
}

/** Wi-Fi that is only inferred from the chain needs its qualifier, so it appears on the detail screen alone. */
export function getWifiBadges({ hasWifi, outletEvidence }, t) {
  return hasWifi && outletEvidence === 'store'
    ? [{ tone: 'info', icon: 'wifi', label: t('spot.wifi') }]
    : [];
}

export function formatOutlets({ outletEvidence, outletNote }, t) {
  const note = OUTLET_NOTE_KEYS.has(outletNote)
    ? t(`outletNote.${OUTLET_NOTE_KEYS.get(outletNote)}`)
    : outletNote;
  return (
    joinParts([outletEvidence === 'chain' && t('spot.chainOutlets'), note]) ||
    t('spot.storeOutlets')
  );
}

export function formatWifi({ hasWifi, outletEvidence }, t) {
  if (hasWifi) {
    return t(outletEvidence === 'chain' ? 'spot.chainWifi' : 'spot.wifi');
  }
  return t(hasWifi === null ? 'spot.wifiUnknown' : 'spot.noWifi');
}

export function formatClosedDays(spot, t) {
  const { irregular, note } = spot.closedDays;
  const weekdays = getClosedWeekdays(spot).map(weekday =>
    t(`weekday.${weekday}`),
  );
  // The note can repeat the word for irregular closing.
  const parts = new Set([
    weekdays.join(t('common.listSeparator')),
    irregular && t('detail.irregularClosing'),
    note,
  ]);
  return joinParts([...parts]) || t('detail.noClosedDays');
}

/** OpenStreetMap's licence requires its credit line wherever its data is shown. */
export function formatSource({ sourceName }, t) {
  // A spot that is in several sources lists each of them.
  const credits = sourceName
    .split(', ')
    .map(name =>
      /openstreetmap|\bosm\b/i.test(name)
        ? '© OpenStreetMap contributors (ODbL)'
        : name,
    );
  return t('detail.source', { sourceName: credits.join(', ') });
}
