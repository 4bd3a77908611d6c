import { useTranslation } from 'react-i18next';
import { formatRecentDate } from '../../utils/timeText';
import { Banner } from './Banner';

export function OfflineBanner({ dataTimestamp, nowMs }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="offline"
      message={t('banner.offline', {
        date: formatRecentDate(dataTimestamp, nowMs, t),
      })}
    />
  );
}
