import LocateOff from 'lucide-react-native/icons/locate-off';

import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../services/ServicesContext';
import { enableLocation, usePositioningStore } from '../../store/positioningStore';
import { Banner } from '../Banner/Banner';

/** Why the current location is missing or out of date, with the action that resolves it. */
export function LocationHint() {
  const { translate } = useLocalizer();
  const { location } = useServices();
  const problem = usePositioningStore((state) => state.problem);
  if (!problem) return null;

  const action =
    problem === 'denied' || problem === 'off'
      ? { label: translate('location.openSettings'), onPress: () => void location.openSettings(problem) }
      : {
          label: translate(problem === 'timeout' ? 'common.retry' : 'location.allow'),
          onPress: () => void enableLocation(location),
        };
  return <Banner icon={LocateOff} message={translate(`location.problem.${problem}`)} action={action} />;
}
