import { sortByDistance, type Coordinates, type WithDistance } from './coordinates';
import { HOUR_MS } from './time';

export const ROAD_STATION_RADIUS_KM = 30;
export const ROAD_CAMERA_RADIUS_KM = 5;

const MAX_CURRENT_AGE_MS = HOUR_MS;
const VERY_SLIPPERY_FRICTION = 0.3;
const SLIPPERY_FRICTION = 0.6;

export interface RoadStation extends Coordinates {
  id: number;
  /** The provider's technical name, such as `vt1_Espoo_Nupuri`. */
  name: string;
}

export interface RoadCamera extends Coordinates {
  id: string;
  /** A technical name, like a station's. */
  name: string;
  /** The viewing direction to show. */
  presetId: string;
}

export interface CameraImage {
  uri: string;
  headers: Record<string, string>;
  capturedAt: number | null;
}

export type RoadQuantity =
  | 'airTemperature'
  | 'roadTemperature'
  | 'opticalRoadTemperature'
  | 'surfaceCode'
  | 'coarseSurfaceCode'
  | 'warningCode'
  | 'friction';

/** One sensor's value. A station has any number of sensors for each quantity. */
export interface RoadMeasurement {
  quantity: RoadQuantity;
  value: number;
  time: number;
}

/** Most severe first. Code 0 is a sensor fault, and other codes are undocumented. */
const SURFACES = [
  { state: 'ice', code: 7, coarseCodes: [11] },
  { state: 'snow', code: 6, coarseCodes: [] },
  { state: 'slush', code: 9, coarseCodes: [] },
  { state: 'frost', code: 5, coarseCodes: [] },
  { state: 'wetSalted', code: 4, coarseCodes: [] },
  { state: 'wet', code: 3, coarseCodes: [2, 3, 10] },
  { state: 'moistSalted', code: 8, coarseCodes: [] },
  { state: 'moist', code: 2, coarseCodes: [] },
  { state: 'dry', code: 1, coarseCodes: [1] },
] as const;

const WARNING_CODES = { beware: 1, alarm: 2, frost: 3, rain: 4 };

type Slipperiness = 'verySlippery' | 'slippery' | 'possible' | 'none';
type SurfaceState = (typeof SURFACES)[number]['state'];

/** A value is `null` when no sensor has reported it within the last hour. */
export interface RoadConditions {
  /** The newest measurement, however old. */
  measuredAt: number | null;
  airTempC: number | null;
  roadTempC: number | null;
  friction: number | null;
  surfaceState: SurfaceState | null;
  slipperiness: Slipperiness | null;
}

/** True for a measurement or a camera image that is over an hour old. */
export function isRoadDataOld(time: number, now: number): boolean {
  return now - time > MAX_CURRENT_AGE_MS;
}

/** The items within `radiusKm` of `origin`, nearest first. */
export function findNearby<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
  radiusKm: number,
): WithDistance<Item>[] {
  return sortByDistance(items, origin).filter(({ distanceKm }) => distanceKm <= radiusKm);
}

function findMinimum(values: number[]): number | null {
  return values.length > 0 ? Math.min(...values) : null;
}

function findSurfaceState(codes: number[], coarseCodes: number[]): SurfaceState | null {
  const surface =
    SURFACES.find(({ code }) => codes.includes(code)) ??
    SURFACES.find((candidate) => candidate.coarseCodes.some((code) => coarseCodes.includes(code)));
  return surface?.state ?? null;
}

function estimateSlipperiness(
  surfaceState: SurfaceState | null,
  friction: number | null,
  roadTempC: number | null,
  warningCodes: number[],
): Slipperiness | null {
  const isFrozen = surfaceState === 'ice' || surfaceState === 'snow' || surfaceState === 'slush';
  const canFreeze =
    (surfaceState === 'wet' || surfaceState === 'moist') && roadTempC !== null && roadTempC <= 0;
  const hasWarning = Object.values(WARNING_CODES).some((code) => warningCodes.includes(code));

  if (friction !== null && friction < VERY_SLIPPERY_FRICTION) return 'verySlippery';
  if (friction !== null && friction < SLIPPERY_FRICTION) return 'slippery';
  if (friction === null && (isFrozen || warningCodes.includes(WARNING_CODES.alarm))) return 'slippery';
  if (isFrozen || surfaceState === 'frost' || hasWarning || canFreeze) return 'possible';
  // A faulty sensor also reports warning code 0, so that code alone is no evidence of grip.
  return surfaceState !== null || friction !== null ? 'none' : null;
}

/** Where a station's sensors disagree, the worst value counts. */
export function summarizeRoadConditions(
  measurements: readonly RoadMeasurement[],
  now: number,
): RoadConditions {
  function getValues(quantity: RoadQuantity): number[] {
    return measurements
      .filter((measurement) => measurement.quantity === quantity && !isRoadDataOld(measurement.time, now))
      .map(({ value }) => value);
  }

  const roadTempC =
    findMinimum(getValues('roadTemperature')) ?? findMinimum(getValues('opticalRoadTemperature'));
  const friction = findMinimum(getValues('friction').filter((value) => value > 0));
  const surfaceState = findSurfaceState(getValues('surfaceCode'), getValues('coarseSurfaceCode'));
  return {
    measuredAt: measurements.length > 0 ? Math.max(...measurements.map(({ time }) => time)) : null,
    airTempC: findMinimum(getValues('airTemperature')),
    roadTempC,
    friction,
    surfaceState,
    slipperiness: estimateSlipperiness(surfaceState, friction, roadTempC, getValues('warningCode')),
  };
}
