import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { layoutStyles } from '../../components/common/layoutStyles';
import { LinkRow } from '../../components/common/LinkRow';
import { ListPanel } from '../../components/common/Panel';
import { MutedText, ThemedText } from '../../components/common/ThemedText';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { DATA_SOURCES } from '../../config/dataSources';
import { useSettings } from '../../hooks/useSettings';

export function DataSourcesScreen({ navigation }) {
  const { t } = useTranslation();
  const { openWebPage } = useSettings();
  return (
    <ScreenLayout title={t('sources.title')} onBack={navigation.goBack}>
      <ScrollView contentContainerStyle={layoutStyles.page}>
        <MutedText variant="body">{t('sources.note')}</MutedText>
        {Object.entries(DATA_SOURCES).map(([group, sources]) => (
          <SettingsSection key={group} title={t(`sources.${group}`)}>
            <ListPanel>
              {sources.map(({ name, licence, url }) => (
                <LinkRow
                  key={name}
                  role="link"
                  trailingIcon="externalLink"
                  onPress={() => openWebPage(url)}
                >
                  <ThemedText variant="bodyBold">{name}</ThemedText>
                  <MutedText>{licence}</MutedText>
                </LinkRow>
              ))}
            </ListPanel>
          </SettingsSection>
        ))}
      </ScrollView>
    </ScreenLayout>
  );
}
