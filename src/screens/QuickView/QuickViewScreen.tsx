import { Redirect, router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';

import { IconButton } from '../../components/IconButton/IconButton';
import { Screen } from '../../components/Screen/Screen';
import type { Place } from '../../domain/place';
import { isInRegion } from '../../domain/region';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlaceForecast } from '../../hooks/usePlaceForecast';
import { QuickViewHost } from '../../quickViews/frame/QuickViewHost';
import { useQuickViewPicker } from '../../quickViews/frame/useQuickViewPicker';
import { QUICK_VIEWS } from '../../quickViews/registry';

export function QuickViewScreen({ place, viewId }: { place: Place; viewId: string }) {
  const { translate } = useLocalizer();
  const forecast = usePlaceForecast(place);
  const view = QUICK_VIEWS.find(({ id, region }) => id === viewId && isInRegion(place, region));
  const openPicker = useQuickViewPicker(place, view?.id, (pickedId) =>
    router.setParams({ viewId: pickedId }),
  );
  if (!view) return <Redirect href="/" />;

  return (
    <Screen
      title={translate(`${view.id}.title`)}
      subtitle={place.name}
      headerAction={
        <IconButton icon={LayoutGrid} label={translate('quickView.change')} onPress={openPicker} />
      }
    >
      <QuickViewHost part="Detail" view={view} place={place} forecast={forecast} openPicker={openPicker} />
    </Screen>
  );
}
