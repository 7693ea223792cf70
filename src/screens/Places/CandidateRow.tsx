import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { ActivityIndicator } from 'react-native';

import { Row } from '../../components/Row/Row';
import type { Coordinates } from '../../domain/coordinates';
import { findDuplicate } from '../../domain/place';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlacesStore } from '../../store/placesStore';
import { colors } from '../../styles/tokens';

interface CandidateRowProps {
  position: Coordinates;
  name: string;
  description: string;
  isBusy?: boolean;
  onPress: () => void;
}

/** A search result. A check mark shows that it is saved already. */
export function CandidateRow({ position, name, description, isBusy = false, onPress }: CandidateRowProps) {
  const { translate } = useLocalizer();
  const isSaved = usePlacesStore((state) => findDuplicate(state.savedPlaces, position) !== undefined);
  const statusIcon = isSaved ? (
    <Check size={20} color={colors.agreement.high} />
  ) : (
    <Plus size={20} color={colors.link} />
  );
  return (
    <Row
      leading={<MapPin size={20} color={colors.textSecondary} />}
      title={name}
      subtitle={description}
      trailing={isBusy ? <ActivityIndicator color={colors.link} /> : statusIcon}
      spokenLabel={[name, description, isSaved && translate('places.alreadySaved')]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    />
  );
}
