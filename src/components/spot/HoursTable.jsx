import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../../config/theme';
import { getHoursTableRows } from '../../domain/hoursTable';
import { hasUnverifiedHours } from '../../domain/openingHours';
import { joinParts, joinSentence } from '../../utils/text';
import { formatInterval } from '../../utils/timeText';
import { layoutStyles } from '../common/layoutStyles';
import { Panel } from '../common/Panel';
import { MutedText, ThemedText } from '../common/ThemedText';

export function HoursTable({ spot, nowMs }) {
  const { t } = useTranslation();
  const hasHours = spot.hours.length > 0;
  return (
    <Panel style={layoutStyles.stack}>
      <View style={layoutStyles.spreadRow}>
        <ThemedText role="heading" variant="label">
          {t('detail.openingHours')}
        </ThemedText>
        {hasHours && (
          <MutedText variant="small">
            {t(
              hasUnverifiedHours(spot)
                ? 'hours.notVerified'
                : 'detail.japanTime',
            )}
          </MutedText>
        )}
      </View>
      {hasHours ? (
        <View>
          {getHoursTableRows(spot, nowMs).map(row => (
            <HoursRow key={row.weekday} {...row} />
          ))}
        </View>
      ) : (
        <ThemedText>{t('detail.hoursUnknown')}</ThemedText>
      )}
      {Boolean(spot.hoursNote) && (
        <View>
          <MutedText>{t('detail.hoursNote')}</MutedText>
          <ThemedText selectable>{spot.hoursNote}</ThemedText>
        </View>
      )}
    </Panel>
  );
}

function HoursRow({ weekday, intervals, isToday }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dayLabel = joinParts([
    t(weekday === null ? 'detail.publicHolidays' : `weekday.${weekday}`),
    isToday && t('detail.today'),
  ]);
  const lines =
    intervals.length > 0
      ? intervals.map(interval => formatInterval(interval, t))
      : [t('hours.closed')];
  const textProps = isToday ? { variant: 'bodyBold', color: 'onPrimary' } : {};
  return (
    <View
      accessible
      aria-label={joinSentence([dayLabel, ...lines], t)}
      style={[
        layoutStyles.spreadRow,
        styles.row,
        isToday && { backgroundColor: colors.primary },
      ]}
    >
      <ThemedText {...textProps}>{dayLabel}</ThemedText>
      <ThemedText {...textProps} style={styles.intervals}>
        {lines.join('\n')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  intervals: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
