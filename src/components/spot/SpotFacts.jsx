import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAddress } from '../../utils/placeText';
import {
  formatClosedDays,
  formatOutlets,
  formatWifi,
} from '../../utils/spotText';
import { joinParts } from '../../utils/text';
import { formatDate } from '../../utils/timeText';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Panel } from '../common/Panel';
import { MutedText, ThemedText } from '../common/ThemedText';

export function SpotFacts({ spot }) {
  const { t } = useTranslation();
  const verification = spot.lastVerifiedAt
    ? t('detail.verified', { date: formatDate(spot.lastVerifiedAt, t) })
    : t('detail.notVerified');
  const pcUse = t(spot.pcFriendly ? 'spot.pcFriendly' : 'spot.notPcFriendly');
  return (
    <Panel>
      <Fact
        icon="outlet"
        label={joinParts([t('detail.outlets'), verification])}
        value={joinParts([formatOutlets(spot, t), pcUse, formatWifi(spot, t)])}
      />
      <Fact
        icon="mapPin"
        label={t('detail.address')}
        value={formatAddress(spot)}
      />
      <Fact
        icon="calendar"
        label={t('detail.closedDays')}
        value={formatClosedDays(spot, t)}
      />
    </Panel>
  );
}

function Fact({ icon, label, value }) {
  return (
    <View style={layoutStyles.row}>
      <Icon name={icon} />
      <View style={layoutStyles.fill}>
        <MutedText>{label}</MutedText>
        <ThemedText selectable>{value}</ThemedText>
      </View>
    </View>
  );
}
