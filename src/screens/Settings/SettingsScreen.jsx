import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../components/common/Icon';
import { layoutStyles } from '../../components/common/layoutStyles';
import { LinkRow } from '../../components/common/LinkRow';
import { ListPanel } from '../../components/common/Panel';
import { PromptDialog } from '../../components/common/PromptDialog';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { MutedText, ThemedText } from '../../components/common/ThemedText';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { DownloadPanel } from '../../components/settings/DownloadPanel';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { APP_VERSION, LANGUAGE_OPTIONS, RADIUS } from '../../config/constants';
import { ROUTES } from '../../config/routes';
import { SPACING, TAB_BAR_CLEARANCE } from '../../config/theme';
import { useDownload } from '../../hooks/useDownload';
import { useSettings } from '../../hooks/useSettings';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const {
    radiusKm,
    language,
    pendingReportCount,
    setRadiusKm,
    setLanguage,
    clearLocalData,
  } = useSettings();
  const downloadProps = useDownload();
  const [isClearDialogVisible, setIsClearDialogVisible] = useState(false);

  function confirmClearDialog() {
    setIsClearDialogVisible(false);
    clearLocalData();
  }

  return (
    <ScreenLayout title={t('tabs.Settings')}>
      <ScrollView contentContainerStyle={[layoutStyles.page, styles.page]}>
        <SettingsSection title={t('settings.radius')}>
          <SegmentedControl
            label={t('settings.radius')}
            options={RADIUS.OPTIONS_KM.map(value => ({
              value,
              label: t('format.kilometers', { value }),
            }))}
            value={radiusKm}
            onChange={setRadiusKm}
          />
        </SettingsSection>
        <SettingsSection title={t('settings.language')}>
          <SegmentedControl
            label={t('settings.language')}
            options={LANGUAGE_OPTIONS.map(value => ({
              value,
              label: t(`settings.languageOption.${value}`),
            }))}
            value={language}
            onChange={setLanguage}
          />
        </SettingsSection>
        <SettingsSection title={t('settings.offline')}>
          <DownloadPanel {...downloadProps} />
        </SettingsSection>
        <SettingsSection title={t('settings.yourData')}>
          <ListPanel>
            <LinkRow
              leading={<Icon name="shield" />}
              onPress={() => navigation.navigate(ROUTES.DATA_NOTICE)}
            >
              <ThemedText>{t('notice.title')}</ThemedText>
            </LinkRow>
            <LinkRow
              leading={<Icon name="database" />}
              onPress={() => navigation.navigate(ROUTES.DATA_SOURCES)}
            >
              <ThemedText>{t('sources.title')}</ThemedText>
            </LinkRow>
            <LinkRow
              leading={<Icon name="trash" color={colors.error} />}
              trailingIcon={null}
              onPress={() => setIsClearDialogVisible(true)}
            >
              <ThemedText variant="bodyBold" color="error">
                {t('settings.clear')}
              </ThemedText>
            </LinkRow>
          </ListPanel>
          {pendingReportCount > 0 && (
            <MutedText>
              {t('settings.pendingReports', { count: pendingReportCount })}
            </MutedText>
          )}
        </SettingsSection>
        <MutedText
          style={layoutStyles.centredText}
        >{`${t('settings.units')}\n${t('settings.version', { version: APP_VERSION })}`}</MutedText>
      </ScrollView>
      <PromptDialog
        isVisible={isClearDialogVisible}
        icon="trash"
        title={t('settings.clearTitle')}
        body={t('settings.clearBody')}
        action={{
          label: t('settings.clearConfirm'),
          tone: 'destructive',
          onPress: confirmClearDialog,
        }}
        onDismiss={() => setIsClearDialogVisible(false)}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: TAB_BAR_CLEARANCE + SPACING.lg },
});
