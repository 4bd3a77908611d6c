import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { layoutStyles } from '../../components/common/layoutStyles';
import { Panel } from '../../components/common/Panel';
import { ThemedText } from '../../components/common/ThemedText';
import { ScreenLayout } from '../../components/layout/ScreenLayout';

const ICON_BY_TOPIC = {
  account: 'shield',
  content: 'flag',
  effect: 'warning',
  location: 'mapPin',
  clearing: 'trash',
};

export function DataNoticeScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('notice.title')} onBack={navigation.goBack}>
      <ScrollView contentContainerStyle={layoutStyles.page}>
        {Object.entries(ICON_BY_TOPIC).map(([topic, icon]) => (
          <Panel key={topic} style={layoutStyles.stack}>
            <View style={layoutStyles.row}>
              <Icon name={icon} />
              <ThemedText
                role="heading"
                variant="label"
                style={layoutStyles.fill}
              >
                {t(`notice.${topic}.title`)}
              </ThemedText>
            </View>
            <ThemedText>{t(`notice.${topic}.body`)}</ThemedText>
          </Panel>
        ))}
      </ScrollView>
    </ScreenLayout>
  );
}
