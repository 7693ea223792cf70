import { clamp } from '../../src/domain/numbers';
import {
  POLLEN_LEVELS,
  POLLEN_SITES,
  POLLEN_SPECIES,
  type PollenBulletin,
  type PollenLevels,
  type PollenSpecies,
} from '../../src/domain/pollen';
import { DAY_MS } from '../../src/domain/time';
import type { PollenClient } from '../../src/services/interfaces/PollenClient';
import type { Scenario } from '../scenarios';
import { simulateProviderRequest } from './simulateRequest';

/** Days of the year. */
const FIRST_BULLETIN_DAY = 62;
const LAST_BULLETIN_DAY = 274;
const IN_SEASON_DAY = 144;

/** `peakDay` is the day of the year on the south coast; a level lasts `daysPerLevel` on each side of it. */
const SEASONS: Record<PollenSpecies, { peakDay: number; peakLevel: number; daysPerLevel: number }> = {
  hazel: { peakDay: 88, peakLevel: 2, daysPerLevel: 14 },
  alder: { peakDay: 98, peakLevel: 3, daysPerLevel: 13 },
  birch: { peakDay: 135, peakLevel: 3.6, daysPerLevel: 11 },
  grasses: { peakDay: 183, peakLevel: 3, daysPerLevel: 20 },
  mugwort: { peakDay: 214, peakLevel: 2.4, daysPerLevel: 13 },
  ragweed: { peakDay: 250, peakLevel: 1, daysPerLevel: 36 },
};

/** Flowering starts three days later for each degree of latitude. */
function sampleLevels(lat: number, dayOfYear: number): PollenLevels {
  const levels: PollenLevels = {};
  for (const species of POLLEN_SPECIES) {
    const { peakDay, peakLevel, daysPerLevel } = SEASONS[species];
    const dayDistance = Math.abs(dayOfYear - peakDay - 3 * (lat - 60));
    levels[species] = POLLEN_LEVELS[clamp(Math.round(peakLevel - dayDistance / daysPerLevel), 0, 3)];
  }
  return levels;
}

/** Today's bulletin, or the autumn's last one in winter. */
function buildBulletin(scenario: Scenario): PollenBulletin {
  const today = (Math.floor(Date.now() / DAY_MS) + 0.5) * DAY_MS;
  const currentDay = Math.floor((today - Date.UTC(new Date(today).getUTCFullYear(), 0)) / DAY_MS);
  const dayOfYear = scenario === 'inSeason' ? IN_SEASON_DAY : currentDay;
  const isReporting = dayOfYear >= FIRST_BULLETIN_DAY && dayOfYear <= LAST_BULLETIN_DAY;
  const ageDays = isReporting ? 0 : (dayOfYear - LAST_BULLETIN_DAY + 365) % 365;
  const observedDate = today - ageDays * DAY_MS;
  const observedDay = isReporting ? dayOfYear : LAST_BULLETIN_DAY;
  return {
    observedDate,
    forecastStartDate: observedDate + DAY_MS,
    forecastEndDate: observedDate + 3 * DAY_MS,
    sites: POLLEN_SITES.map((site) => ({
      ...site,
      observed: sampleLevels(site.lat, observedDay),
      forecast: sampleLevels(site.lat, observedDay + 6),
    })),
  };
}

export function createFakePollenClient(scenario: Scenario): PollenClient {
  return { fetchBulletin: () => simulateProviderRequest(scenario, () => buildBulletin(scenario)) };
}
