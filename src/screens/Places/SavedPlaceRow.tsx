import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconButton } from '../../components/IconButton/IconButton';
import type { Place } from '../../domain/place';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import { PlaceSummary } from './PlaceSummary';
import { styles } from './SavedPlaceRow.styles';
import { showPlaceCard } from './showPlaceCard';
import { SwipeActions, type RowAction } from './SwipeActions';

const OPEN_THRESHOLD = 40;

interface SavedPlaceRowProps {
  place: Place;
  description: string;
  handle: ReactNode;
  /** Shows the actions as buttons in place of the weather. */
  isEditing: boolean;
  onRename: () => void;
  onDelete: () => void;
}

export function SavedPlaceRow({
  place,
  description,
  handle,
  isEditing,
  onRename,
  onDelete,
}: SavedPlaceRowProps) {
  const { translate } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);

  function handlePress() {
    // A tap on an open row only closes it, which Swipeable does.
    if (isOpen) return;
    if (isEditing) onRename();
    else showPlaceCard(place.id);
  }

  const actions: RowAction[] = [
    {
      name: 'rename',
      icon: Pencil,
      label: translate('places.rename'),
      spokenLabel: translate('places.renameNamed', { name: place.name }),
      onPress: onRename,
    },
    {
      name: 'delete',
      icon: Trash,
      label: translate('places.delete'),
      spokenLabel: translate('places.deleteNamed', { name: place.name }),
      onPress: onDelete,
    },
  ];

  return (
    <Swipeable
      overshootRight={false}
      rightThreshold={OPEN_THRESHOLD}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      renderRightActions={(progress, _translation, { close }) => (
        <SwipeActions actions={actions} progress={progress} isOpen={isOpen} onClose={close} />
      )}
    >
      <View style={styles.row}>
        {handle}
        <PlaceSummary
          place={place}
          description={description}
          showsWeather={!isEditing}
          actions={actions}
          onPress={handlePress}
        />
        {isEditing &&
          actions.map(({ name, icon, spokenLabel, onPress }) => (
            <IconButton
              key={name}
              icon={icon}
              label={spokenLabel}
              color={name === 'delete' ? colors.level.poor : colors.link}
              onPress={onPress}
            />
          ))}
      </View>
    </Swipeable>
  );
}
