import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { ROUTES } from '../../config/routes';
import { SPACING } from '../../config/theme';
import { useNotices } from '../../hooks/useNotices';
import { useNowMs } from '../../hooks/useNowMs';

const ICON_BY_NOTICE = { locationOff: 'locationOff', outsideJapan: 'globe' };

export function NoticeBanners() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const { locationNotice, offlineDataTimestamp } = useNotices();
  if (!locationNotice && !offlineDataTimestamp) {
    return null;
  }
  return (
    <View style={styles.banners}>
      {locationNotice && (
        <Banner
          icon={ICON_BY_NOTICE[locationNotice]}
          message={t(`banner.${locationNotice}`)}
          onPress={() => navigation.navigate(ROUTES.AREA_SEARCH)}
        />
      )}
      {offlineDataTimestamp && (
        <OfflineBanner dataTimestamp={offlineDataTimestamp} nowMs={nowMs} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: {
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.lg,
  },
});
