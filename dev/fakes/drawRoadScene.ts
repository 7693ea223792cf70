import { hashToUnit } from './weatherModel';

interface RoadScene {
  seed: number;
  isDark: boolean;
  isOvercast: boolean;
  hasSnow: boolean;
}

const HORIZON_Y = 150;
const TREE_COUNT = 46;

function drawForest({ seed, hasSnow }: RoadScene, vanishingX: number): string {
  const colors = hasSnow ? ['#4d6661', '#6f8683', '#39504c'] : ['#24422f', '#31553a', '#1b3527', '#7d7a34'];
  return Array.from({ length: 2 * TREE_COUNT }, (_, index) => {
    const nearness = (index / (2 * TREE_COUNT)) ** 2;
    const side = index % 2 === 0 ? -1 : 1;
    const x = vanishingX + side * (22 + nearness * 400 + Math.abs(hashToUnit(seed + index)) * 210);
    const y = HORIZON_Y + 4 + nearness * 90;
    const scale = (0.3 + nearness * 1.7) * (1 + 0.25 * hashToUnit(seed - index));
    return `<path transform="translate(${x} ${y}) scale(${scale})" fill="${colors[Math.floor(index / 2) % colors.length]}" d="M0-100 8-74 4-75 14-50 8-52 19-27 11-29 24-6 2-9 2 0-2 0-2-9-24-6-11-29-19-27-8-52-14-50-4-75-8-74Z"/>`;
  }).join('');
}

/** What a road camera might see, as an SVG data URI of 640 × 360. */
export function drawRoadScene(scene: RoadScene): string {
  const { seed, isDark, isOvercast, hasSnow } = scene;
  const vanishingX = 320 + 60 * hashToUnit(seed);
  const drawStrip = (leftX: number, rightX: number, fill: string, topY = HORIZON_Y, bottomY = 360) => {
    const getX = (x: number, y: number) => vanishingX + ((x - vanishingX) * (y - 146)) / 214;
    return `<path fill="${fill}" d="M${getX(leftX, topY)} ${topY}H${getX(rightX, topY)}L${getX(rightX, bottomY)} ${bottomY}H${getX(leftX, bottomY)}Z"/>`;
  };
  const dashes = [156, 170, 194, 236, 306].map((y) => drawStrip(317, 323, '#f2f2ec', y, y + (y - 146) * 0.3));
  const tracks = [150, 250, 390, 490].map((x) => drawStrip(x - 19, x + 19, hasSnow ? '#8b929c' : '#494d55'));

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360" viewBox="0 0 640 360">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${isOvercast ? '#8d99a8' : '#5f9bd6'}"/><stop offset="1" stop-color="#dde5ec"/>
    </linearGradient>
    <rect width="640" height="${HORIZON_Y}" fill="url(#sky)"/>
    <path fill="#7f959b" d="M0 150V128Q120 112 250 134T470 126T640 120V150Z"/>
    <rect y="${HORIZON_Y}" width="640" height="210" fill="${hasSnow ? '#e9eef4' : '#6c7f47'}"/>
    ${drawStrip(20, 620, hasSnow ? '#d9e0e8' : '#8c8778')}${drawStrip(60, 580, hasSnow ? '#c3cad3' : '#555962')}
    ${tracks.join('')}${drawStrip(78, 84, '#e6e6e0')}${drawStrip(556, 562, '#e6e6e0')}${dashes.join('')}
    ${drawForest(scene, vanishingX)}
    <rect width="640" height="360" fill="#0a1026" opacity="${isDark ? 0.6 : 0}"/>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
