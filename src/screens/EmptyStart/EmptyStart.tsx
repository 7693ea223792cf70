import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { LocationHint } from '../../components/LocationHint/LocationHint';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { clamp } from '../../domain/numbers';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useTextScale } from '../../hooks/useScaledWidth';
import { useServices } from '../../services/ServicesContext';
import { enableLocation, usePositioningStore } from '../../store/positioningStore';
import { colors } from '../../styles/tokens';
import { styles } from './EmptyStart.styles';
import { RingsIllustration } from './RingsIllustration';

const BODY_WIDTH = 310;
const MAX_ILLUSTRATION_SIZE = 300;
const MIN_ILLUSTRATION_SIZE = 140;
/** The height of the text, the buttons and a location hint, which must fit below the illustration. */
const RESERVED_HEIGHT = 420;

export function EmptyStart() {
  const { translate } = useLocalizer();
  const { location } = useServices();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const textScale = useTextScale();
  const isLocating = usePositioningStore((state) => state.activeUpdate !== null);
  const illustrationSize = clamp(
    height - top - RESERVED_HEIGHT * textScale,
    MIN_ILLUSTRATION_SIZE,
    MAX_ILLUSTRATION_SIZE,
  );

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ScrollContent>
        <View style={styles.introduction}>
          <RingsIllustration size={illustrationSize} />
          <AppText role="heading" variant="title" align="center" style={styles.title}>
            {translate('places.emptyStart.title')}
          </AppText>
          <AppText color={colors.textSecondary} align="center" style={{ maxWidth: BODY_WIDTH * textScale }}>
            {translate('places.emptyStart.body')}
          </AppText>
        </View>
        <View style={styles.actions}>
          <LocationHint />
          <Button
            icon={Plus}
            label={translate('places.add')}
            onPress={() => router.push('/places?focus=search')}
          />
          <Button
            variant="secondary"
            icon={Navigation}
            label={translate(isLocating ? 'location.locating' : 'location.useLocation')}
            isBusy={isLocating}
            onPress={() => void enableLocation(location)}
          />
        </View>
      </ScrollContent>
    </View>
  );
}
