import { array, boolean, mixed, number, object, string } from 'yup';

import { CURRENT_LOCATION_ID, type Place } from '../domain/place';
import { DEFAULT_QUICK_VIEW_ID, QUICK_VIEW_IDS } from '../domain/quickViewIds';
import { isValidTimeZone } from '../domain/time';
import type { StoredFields, ValidateField } from './parseStoredValue';

export interface PlacesState {
  /** In the user's order. */
  savedPlaces: Place[];
  /** null while the current location is off, denied or not yet known. */
  currentLocation: Place | null;
  /** The visible place. null only when there is no place. */
  selectedPlaceId: string | null;
  /** The user's choice, which stays on while the permission is denied. */
  isLocationEnabled: boolean;
  /** The time of the latest position fix. */
  locatedAt: number | null;
}

/** A place without these fields is unusable. Any other invalid field falls back to its default. */
const placeSchema = object({
  id: string()
    .required()
    .matches(/^[\w-]+$/),
  name: string().required(),
  lat: number().required().min(-90).max(90),
  lon: number().required().min(-180).max(180),
  timeZone: string().required().test(isValidTimeZone),
  countryCode: mixed().nullable(),
  countryName: mixed().nullable(),
  adminArea: mixed().nullable(),
  quickViewId: mixed().nullable(),
  createdAt: mixed().nullable(),
}).required();
const textSchema = string().defined();
const quickViewIdSchema = string().required().oneOf(QUICK_VIEW_IDS);

function parsePlace(value: unknown, validateField: ValidateField): Place | null {
  const fields = validateField(placeSchema, value, null);
  if (!fields) return null;
  return {
    ...fields,
    countryCode: validateField(textSchema, fields.countryCode, ''),
    countryName: validateField(textSchema, fields.countryName, ''),
    adminArea: validateField(textSchema, fields.adminArea, ''),
    quickViewId: validateField(quickViewIdSchema, fields.quickViewId, DEFAULT_QUICK_VIEW_ID),
    createdAt: validateField(textSchema, fields.createdAt, new Date(0).toISOString()),
    isCurrentLocation: fields.id === CURRENT_LOCATION_ID,
  };
}

function parseSavedPlaces(value: unknown, validateField: ValidateField): Place[] {
  const places: Place[] = [];
  for (const element of validateField(array().required(), value, [])) {
    const place = parsePlace(element, validateField);
    const unusedIdSchema = string().notOneOf([CURRENT_LOCATION_ID, ...places.map(({ id }) => id)]);
    if (place && validateField(unusedIdSchema, place.id, null)) places.push(place);
  }
  return places;
}

/** The places in pager order. */
export function getPagerPlaces({ currentLocation, savedPlaces }: PlacesState): Place[] {
  return currentLocation ? [currentLocation, ...savedPlaces] : savedPlaces;
}

/** The fallback of the pager and of the widgets for a place that is gone. */
export function findPlaceOrFirst(state: PlacesState, placeId: string | null): Place | undefined {
  const places = getPagerPlaces(state);
  return places.find(({ id }) => id === placeId) ?? places[0];
}

export function repairSelection(state: PlacesState): PlacesState {
  return { ...state, selectedPlaceId: findPlaceOrFirst(state, state.selectedPlaceId)?.id ?? null };
}

export function parsePlacesState(fields: StoredFields, validateField: ValidateField): PlacesState {
  const storedLocation = parsePlace(fields.currentLocation ?? undefined, validateField);
  const currentLocation = storedLocation?.isCurrentLocation ? storedLocation : null;
  return repairSelection({
    savedPlaces: parseSavedPlaces(fields.savedPlaces, validateField),
    currentLocation,
    selectedPlaceId: validateField(string().defined().nullable(), fields.selectedPlaceId, null),
    isLocationEnabled:
      validateField(boolean().required(), fields.isLocationEnabled, false) || currentLocation !== null,
    locatedAt: currentLocation && validateField(number().defined().nullable(), fields.locatedAt, null),
  });
}
