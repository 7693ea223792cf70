import { useActionSheet } from '@expo/react-native-action-sheet';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { AccessibilityInfo, ActionSheetIOS, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playSelectionHaptic } from '../../components/Touchable/playSelectionHaptic';
import type { Place } from '../../domain/place';
import type { QuickViewId } from '../../domain/quickViewIds';
import { isInRegion } from '../../domain/region';
import { useLocalizer } from '../../hooks/useLocalizer';
import { setPlaceQuickView } from '../../store/placesStore';
import { useSettingsStore } from '../../store/settingsStore';
import { colors } from '../../styles/tokens';
import { getEnabledViews } from '../availableViews';
import type { QuickView } from '../QuickView';
import { styles } from './useQuickViewPicker.styles';

/** The library's rows are 56 pt high whatever the text size, which holds two lines up to this scale. */
const MAX_OPTION_FONT_SCALE = 1.5;

/** Returns a function that opens the picker. The choice is saved with `place` and passed to `onPick`. */
export function useQuickViewPicker(
  place: Place,
  selectedId: QuickViewId | undefined,
  onPick?: (viewId: QuickViewId) => void,
): () => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const { translate } = useLocalizer();
  const { height, fontScale } = useWindowDimensions();
  const textScale = Math.min(1, MAX_OPTION_FONT_SCALE / fontScale);
  const { bottom } = useSafeAreaInsets();
  const disabledIds = useSettingsStore((settings) => settings.disabledQuickViews);

  function getOptionLabel({ id, region }: QuickView): string {
    const title = translate(`${id}.title`);
    // The library has no selected state, so the label tells it to screen readers.
    if (id === selectedId) return translate('quickView.selectedOption', { title });
    return region === 'worldwide' || isInRegion(place, region)
      ? title
      : `${title}\n${translate(`quickView.regionNote.${region}`)}`;
  }

  function renderIcon({ id, icon: Icon }: QuickView) {
    return id === selectedId ? (
      <CircleCheck size={22} color={colors.agreement.high} />
    ) : (
      <Icon size={22} color={colors.link} />
    );
  }

  async function openPicker() {
    const views = getEnabledViews(disabledIds);
    const choices = {
      title: translate('quickView.pickerTitle', { place: place.name }),
      options: [...views.map(getOptionLabel), translate('common.cancel')],
      cancelButtonIndex: views.length,
      disabledButtonIndices: views.flatMap((view, viewIndex) =>
        isInRegion(place, view.region) ? [] : [viewIndex],
      ),
    };

    function selectOption(optionIndex = views.length) {
      const view = views[optionIndex];
      if (!view) return;
      playSelectionHaptic();
      setPlaceQuickView(place.id, view.id);
      onPick?.(view.id);
    }

    // VoiceOver sees the themed sheet as one element without options, so it gets the system's sheet.
    if (Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled())) {
      ActionSheetIOS.showActionSheetWithOptions(choices, selectOption);
      return;
    }
    showActionSheetWithOptions(
      {
        ...choices,
        icons: [...views.map(renderIcon), <X key="cancel" size={22} color={colors.link} />],
        // Android's back button closes the sheet only when it is a Modal.
        useModal: true,
        showSeparators: true,
        containerStyle: { ...styles.sheet, maxHeight: height * 0.78, paddingBottom: bottom },
        titleTextStyle: styles.title,
        textStyle: { ...styles.option, fontSize: 15 * textScale, lineHeight: 18 * textScale },
        separatorStyle: styles.separator,
      },
      selectOption,
    );
  }

  return () => void openPicker();
}
