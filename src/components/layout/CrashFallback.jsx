import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '../common/EmptyState';
import { layoutStyles } from '../common/layoutStyles';
import { ScreenLayout } from './ScreenLayout';

/** What the root error boundary shows. */
export function CrashFallback({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <ScrollView contentContainerStyle={layoutStyles.page}>
        <EmptyState
          icon="unplugged"
          title={t('crash.title')}
          body={t('crash.body')}
          action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
        />
      </ScrollView>
    </ScreenLayout>
  );
}
