import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatPrefecture, getEnglishName } from '../../utils/placeText';
import { joinParts, joinSentence } from '../../utils/text';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { LinkRow } from '../common/LinkRow';
import { MutedText, ThemedText } from '../common/ThemedText';

export function PlaceRow({ place, onSelect }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const subtitle = joinParts([
    getEnglishName(place, i18n.language),
    formatPrefecture(place.prefecture, i18n.language),
    place.isApproximate && t('search.approximate'),
  ]);
  return (
    <LinkRow
      aria-label={joinSentence([place.name, subtitle], t)}
      leading={<IconTile icon={place.placeType} />}
      onPress={() => onSelect(place)}
      style={[styles.row, { borderBottomColor: colors.surface }]}
    >
      <ThemedText variant="label">{place.name}</ThemedText>
      <MutedText>{subtitle}</MutedText>
    </LinkRow>
  );
}

export function RecentPlaceRow({ place, onSelect }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const name = joinParts([place.name, getEnglishName(place, i18n.language)]);
  return (
    <LinkRow
      aria-label={joinSentence([t('search.recent'), name], t)}
      leading={<Icon name="history" color={colors.onSurfaceVariant} />}
      trailingIcon={null}
      onPress={() => onSelect(place)}
      style={[styles.row, { borderBottomColor: colors.surface }]}
    >
      <MutedText variant="body">{name}</MutedText>
    </LinkRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12, borderBottomWidth: 1 },
});
