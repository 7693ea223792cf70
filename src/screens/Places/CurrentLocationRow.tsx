import Navigation from 'lucide-react-native/icons/navigation';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { Row } from '../../components/Row/Row';
import { Toggle } from '../../components/Toggle/Toggle';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../services/ServicesContext';
import { disableLocation, enableLocation, usePositioningStore } from '../../store/positioningStore';
import { usePlacesStore } from '../../store/placesStore';
import { colors } from '../../styles/tokens';
import { styles } from './CurrentLocationRow.styles';
import { showPlaceCard } from './showPlaceCard';

export function CurrentLocationRow() {
  const { translate } = useLocalizer();
  const { location } = useServices();
  const isEnabled = usePlacesStore((state) => state.isLocationEnabled);
  const place = usePlacesStore((state) => state.currentLocation);
  const hasProblem = usePositioningStore((state) => state.problem !== null);
  const enabledStatus = hasProblem ? 'unavailable' : 'locating';
  const status = isEnabled ? enabledStatus : 'disabled';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Row
          leading={
            !place && status === 'locating' ? (
              <ActivityIndicator color={colors.text} />
            ) : (
              <Navigation size={20} color={colors.text} />
            )
          }
          title={translate('location.title')}
          subtitle={place?.name ?? translate(`location.${status}`)}
          trailing={false}
          onPress={place ? () => showPlaceCard(place.id) : undefined}
        />
      </View>
      <Toggle
        label={translate('location.title')}
        isOn={isEnabled}
        onChange={(isOn) => (isOn ? void enableLocation(location) : disableLocation())}
      />
    </Card>
  );
}
