import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';

import { Banner } from '../../components/Banner/Banner';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import type { Coordinates } from '../../domain/coordinates';
import { getAddRefusal, UNKNOWN_ADDRESS, type AddRefusal, type PlaceCandidate } from '../../domain/place';
import { useLocalizer } from '../../hooks/useLocalizer';
import { findAddress } from '../../services/locationRequests';
import { useServices } from '../../services/ServicesContext';
import { usePlacesStore } from '../../store/placesStore';
import { CandidateRow } from './CandidateRow';
import { formatCoordinates } from './describePlace';

interface CoordinatesResultProps {
  coordinates: Coordinates;
  onAdd: (candidate: PlaceCandidate) => void;
  onRefusal: (refusal: AddRefusal) => void;
}

/** Typed coordinates. Nothing is requested until the user adds them. */
export function CoordinatesResult({ coordinates, onAdd, onRefusal }: CoordinatesResultProps) {
  const localizer = useLocalizer();
  const { geocoder, location } = useServices();
  const label = formatCoordinates(coordinates, localizer);

  async function fetchCandidate(): Promise<PlaceCandidate> {
    const [timeZone, address] = await Promise.all([
      geocoder.fetchTimeZone(coordinates),
      findAddress(location, coordinates),
    ]);
    return { ...coordinates, ...(address ?? UNKNOWN_ADDRESS), name: address?.name || label, timeZone };
  }

  const { mutate, isPending, isError } = useMutation({ mutationFn: fetchCandidate, networkMode: 'always' });

  function addCoordinates() {
    const refusal = getAddRefusal(usePlacesStore.getState().savedPlaces, coordinates);
    if (refusal) onRefusal(refusal);
    // This callback does not run after an unmount, so leaving the search cancels the addition.
    else if (!isPending) mutate(undefined, { onSuccess: onAdd });
  }

  return (
    <>
      {isError && <Banner icon={CloudAlert} message={localizer.translate('places.coordinatesFailed')} />}
      <RowGroup>
        <CandidateRow
          position={coordinates}
          name={label}
          description={localizer.translate('places.search.coordinates')}
          isBusy={isPending}
          onPress={addCoordinates}
        />
      </RowGroup>
    </>
  );
}
