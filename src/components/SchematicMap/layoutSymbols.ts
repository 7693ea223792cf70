import type { Coordinates } from '../../domain/coordinates';
import { TOWNS } from '../../domain/geography/towns';
import { estimateLabelWidth } from '../TimeChart/chartGeometry';
import type { Point, Size, Viewport } from './viewport';

const LABEL_HEIGHT = 18;
const LABEL_PADDING = 12;
/** Nearly the width of a marker's disc. */
const SYMBOL_SIZE = { width: 26, height: 26 };
/** The north mark and the zoom buttons. */
const NORTH_MARK_SIZE = { width: 80, height: 96 };
const ZOOM_BUTTONS_SIZE = { width: 112, height: 200 };
/** In half turns clockwise from east, in order of preference. */
const RING_LABEL_ANGLES = [0.75, 1.25, 0.25, 1.75, 1, 0.5, 0, 1.5];
const MIN_TOWN_SPACING = 48;
/** A name that moved further would point at the wrong spot. */
const MAX_LABEL_MOVE = 30;

/** `x` and `y` are the middle. */
type Box = Point & Size;

interface MapLabel extends Box {
  text: string;
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function isWithin(box: Box, { width, height }: Size): boolean {
  return (
    Math.abs(box.x - width / 2) <= (width - box.width) / 2 &&
    Math.abs(box.y - height / 2) <= (height - box.height) / 2
  );
}

function createLabel(text: string, point: Point): MapLabel {
  return { text, ...point, width: estimateLabelWidth(text) + LABEL_PADDING, height: LABEL_HEIGHT };
}

/** `label` moved next to each side of `box`, the shortest move first. */
function getAdjacentLabels(label: MapLabel, box: Box): MapLabel[] {
  const offsetX = (label.width + box.width) / 2 + 1;
  const offsetY = (label.height + box.height) / 2 + 1;
  const getMoveLength = ({ x, y }: Point) => Math.hypot(x - label.x, y - label.y);
  return [
    { ...label, y: box.y - offsetY },
    { ...label, y: box.y + offsetY },
    { ...label, x: box.x - offsetX },
    { ...label, x: box.x + offsetX },
  ]
    .filter((candidate) => getMoveLength(candidate) <= MAX_LABEL_MOVE)
    .sort((left, right) => getMoveLength(left) - getMoveLength(right));
}

/** Places the markers by priority, then the town names and the ring labels, so that none covers another. */
export function layoutSymbols<Marker extends Coordinates & { priority: number }>(
  viewport: Viewport,
  markers: readonly Marker[],
  rings: readonly { radiusKm: number; text: string }[],
  hasZoomButtons: boolean,
) {
  const { width, height, placePoint, pointsPerKm, getPoint } = viewport;
  const occupiedBoxes: Box[] = [];

  function claimFirstFree<Candidate extends Box>(candidates: Candidate[]): Candidate | undefined {
    const box = candidates.find(
      (candidate) =>
        isWithin(candidate, viewport) && !occupiedBoxes.some((other) => isOverlapping(candidate, other)),
    );
    if (box) occupiedBoxes.push(box);
    return box;
  }

  const placedMarkers = [...markers]
    .sort((left, right) => right.priority - left.priority)
    .map((marker) => {
      const point = getPoint(marker);
      return { marker, point, hasRoom: claimFirstFree([{ ...point, ...SYMBOL_SIZE }]) !== undefined };
    });

  occupiedBoxes.push({ ...placePoint, ...SYMBOL_SIZE }, { x: width, y: 0, ...NORTH_MARK_SIZE });
  if (hasZoomButtons) occupiedBoxes.push({ x: width, y: height, ...ZOOM_BUTTONS_SIZE });

  const townLabels: MapLabel[] = [];
  const namedPoints: Point[] = [];
  for (const town of TOWNS) {
    const label = createLabel(town.name, getPoint(town));
    if (!isWithin(label, viewport)) continue;
    if (namedPoints.some(({ x, y }) => Math.hypot(x - label.x, y - label.y) < MIN_TOWN_SPACING)) continue;
    const obstacles = occupiedBoxes.filter((box) => isOverlapping(label, box));
    const placedLabel = claimFirstFree([label, ...obstacles.flatMap((box) => getAdjacentLabels(label, box))]);
    if (!placedLabel) continue;
    townLabels.push(placedLabel);
    namedPoints.push(label);
  }

  const ringLabels = rings.flatMap(({ radiusKm, text }) => {
    const candidates = RING_LABEL_ANGLES.map((halfTurns) =>
      createLabel(text, {
        x: placePoint.x + radiusKm * pointsPerKm * Math.cos(halfTurns * Math.PI),
        y: placePoint.y + radiusKm * pointsPerKm * Math.sin(halfTurns * Math.PI),
      }),
    );
    return claimFirstFree(candidates) ?? [];
  });

  return { placedMarkers, ringLabels, townLabels };
}
