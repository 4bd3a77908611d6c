import { groupBy } from '../common/group-by.js';
import { PREFECTURE_NAMES } from '../common/prefectures.js';
import { escapeTerminalText } from '../common/terminal-text.js';

const DIMENSIONS = ['status', 'evidence', 'category', 'source', 'prefecture'];

/** @param {{dimension: string, value: string, spotCount: number}[]} rows */
export function formatStats(rows) {
  if (rows.length === 0) {
    return 'Spots: 0';
  }
  const rowsByDimension = groupBy(rows, row => row.dimension);
  const getCount = (dimension, value) =>
    rowsByDimension.get(dimension).find(row => row.value === value)
      ?.spotCount ?? 0;
  const withHoursCount = getCount('hours', 'known');
  const totalCount = withHoursCount + getCount('hours', 'unknown');
  const emptyPrefectures = PREFECTURE_NAMES.filter(
    name => getCount('prefecture', name) === 0,
  );
  const formatRow = ({ value, spotCount }) =>
    `  ${String(spotCount).padStart(String(totalCount).length)}  ${escapeTerminalText(value)}`;

  return [
    `Spots: ${totalCount}`,
    `Prefectures: ${PREFECTURE_NAMES.length - emptyPrefectures.length} of ${PREFECTURE_NAMES.length}`,
    `With hours: ${withHoursCount} (${((100 * withHoursCount) / totalCount).toFixed(1)}%)`,
    ...DIMENSIONS.flatMap(dimension => [
      '',
      `By ${dimension}`,
      ...rowsByDimension.get(dimension).map(formatRow),
    ]),
    ...emptyPrefectures.map(value => formatRow({ value, spotCount: 0 })),
  ].join('\n');
}
