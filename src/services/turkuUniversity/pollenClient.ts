import {
  POLLEN_LEVELS,
  POLLEN_SITES,
  POLLEN_SPECIES,
  type PollenBulletin,
  type PollenLevels,
} from '../../domain/pollen';
import type { HttpClient } from '../http/HttpClient';
import { ProviderError } from '../http/ProviderError';
import type { PollenClient } from '../interfaces/PollenClient';

const BULLETIN_URL = 'https://siirto.siitepoly.fi/media/sptied.txt';

const SPECIES_LETTERS = { hazel: 'C', alder: 'L', birch: 'K', grasses: 'H', mugwort: 'P', ragweed: 'T' };

/** Captures the observation's date and rows, then the forecast's two dates and rows. */
const TABLES_PATTERN = /TILANNE\s+([\d.]+)([^]*?)ENNUSTE\s+([\d.]+) *- *([\d.]+)([^]*?)Tunnukset/;

/** One letter for the species, repeated once for each level: `KK` is moderate birch. */
const TOKEN_PATTERN = /^([A-Z])\1*$/;

/** `text` is DD.MM.YYYY. */
function parseDate(text = ''): number {
  const [day = NaN, month = NaN, year = NaN] = text.split('.').map(Number);
  const date = new Date(Date.UTC(year, month - 1, day, 12));
  if (date.getUTCFullYear() !== year || date.getUTCMonth() !== month - 1) {
    throw new ProviderError('invalidResponse', 'The bulletin lacks a heading or a valid date.');
  }
  return date.getTime();
}

/** A readable row lists every species that was found. A missing or unreadable row gives no level at all. */
function parseLevels(table: string, siteName: string): PollenLevels {
  const rows = table.split('\n').map((line) => line.trim().split(/[\s,]+/));
  const tokens = rows.find(([name]) => name === siteName)?.slice(1);
  const levels: PollenLevels = {};
  if (!tokens?.every((token) => TOKEN_PATTERN.test(token))) return levels;
  for (const species of POLLEN_SPECIES) {
    const speciesToken = tokens.find((token) => token.startsWith(SPECIES_LETTERS[species])) ?? '';
    levels[species] = POLLEN_LEVELS[speciesToken.length];
  }
  return levels;
}

function parseBulletin(body: string): PollenBulletin {
  // The prose after this marker repeats both headings.
  const [tables = ''] = body.split('(TEKSTIT)');
  const [, observedDate, observedTable = '', forecastStartDate, forecastEndDate, forecastTable = ''] =
    TABLES_PATTERN.exec(tables) ?? [];
  return {
    observedDate: parseDate(observedDate),
    forecastStartDate: parseDate(forecastStartDate),
    forecastEndDate: parseDate(forecastEndDate),
    sites: POLLEN_SITES.map((site) => ({
      ...site,
      observed: parseLevels(observedTable, site.name),
      forecast: parseLevels(forecastTable, site.name),
    })),
  };
}

export function createPollenClient(http: HttpClient): PollenClient {
  return {
    async fetchBulletin() {
      const { body } = await http.get({ url: BULLETIN_URL, encoding: 'latin1' });
      return parseBulletin(body);
    },
  };
}
