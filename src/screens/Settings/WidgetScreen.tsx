import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Platform } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Row } from '../../components/Row/Row';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlaces } from '../../hooks/usePlaces';
import { updateSettings } from '../../store/settingsStore';
import { colors } from '../../styles/tokens';
import { useWidgetPlace, useWidgetTimeline } from '../../widgets/useWidgetTimeline';
import { describePlace } from '../Places/describePlace';
import { ChoiceRow } from './ChoiceRow';
import { WidgetPreview } from './WidgetPreview';
import { styles } from './WidgetScreen.styles';

const GUIDE_STEPS = ['open', 'find', 'choose'] as const;

export function WidgetScreen() {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const places = usePlaces();
  const widgetPlace = useWidgetPlace();
  const timeline = useWidgetTimeline();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';

  return (
    <Screen title={translate('widgets.title')}>
      <ScrollContent>
        <WidgetPreview entry={timeline?.[0]} platform={platform} />
        {places.length === 0 ? (
          <Button
            icon={Plus}
            variant="secondary"
            label={translate('places.add')}
            onPress={() => router.navigate('/places?focus=search')}
          />
        ) : (
          <RowGroup title={translate('widgets.place')}>
            {places.map((place) => (
              <ChoiceRow
                key={place.id}
                title={place.name}
                subtitle={
                  place.isCurrentLocation
                    ? translate('location.title')
                    : describePlace(place, places, localizer)
                }
                isSelected={place.id === widgetPlace?.id}
                onSelect={() => updateSettings({ widgetPlaceId: place.id })}
              />
            ))}
          </RowGroup>
        )}
        <RowGroup title={translate('widgets.guide.title')} note={translate('widgets.guide.note')}>
          {GUIDE_STEPS.map((step, stepIndex) => (
            <Row
              key={step}
              leading={
                <AppText variant="heading" color={colors.link} align="center" style={styles.stepNumber}>
                  {stepIndex + 1}
                </AppText>
              }
              title={translate(`widgets.guide.${platform}.${step}`)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
