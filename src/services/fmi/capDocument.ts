import { array, object, string, type InferType } from 'yup';

import type { Coordinates } from '../../domain/coordinates';
import { getDistanceToRingKm, isInsideRing, type Ring } from '../../domain/polygon';
import type { Language } from '../../domain/settings';
import type { WarningLevel, WarningText, WeatherWarning } from '../../domain/warnings';
import { ProviderError } from '../http/ProviderError';
import { validateResponse } from '../http/validation';
import { createXmlParser } from '../http/xml';

/** Coastal town centres lie up to 3 km outside the sea polygons. */
const SEA_TOLERANCE_KM = 5;
const MIN_RING_POINT_COUNT = 4;
/** `Minor` is FMI's green level, which is not a warning. */
const LEVELS_BY_SEVERITY = { Minor: null, Moderate: 'yellow', Severe: 'orange', Extreme: 'red' } as const;

const parseXml = createXmlParser({
  arrayElements: ['info', 'eventCode', 'parameter', 'area', 'polygon'],
  rawElements: ['polygon'],
});

const infoSchema = object({
  language: string().required(),
  event: string().required(),
  severity: string().oneOf(['Minor', 'Moderate', 'Severe', 'Extreme']).required(),
  eventCode: array(object({ value: string().required() })).required(),
  onset: string().required(),
  expires: string().required(),
  description: string(),
  parameter: array(object({ valueName: string(), value: string() })),
  area: array(object({ areaDesc: string(), polygon: array(string().required()).required() })).required(),
});

const alertSchema = object({
  alert: object({
    identifier: string().required(),
    status: string().oneOf(['Actual', 'Exercise', 'System', 'Test', 'Draft']).required(),
    msgType: string().required(),
    references: string(),
    // Validated only for a message that is shown, because a Cancel may omit any part of it.
    info: array(),
  }).required(),
});

type Info = InferType<typeof infoSchema>;

interface CapWarning {
  eventCode: string;
  level: WarningLevel;
  start: number;
  end: number;
  /** The rings of each area, parallel to each language's `areaNames`. */
  areaRings: Ring[][];
  texts: Record<Language, Omit<WarningText, 'areaName'> & { areaNames: string[] }>;
}

export interface CapDocument {
  id: string;
  /** The messages that this one updates or cancels. */
  referencedIds: string[];
  /** null for a cancellation, a test or the green level. */
  warning: CapWarning | null;
}

/** CAP writes "lat,lon" pairs. */
function parseRing(polygon: string): Ring {
  const ring = (polygon.match(/\S+/g) ?? []).map((pair): [number, number] => {
    const [lat = NaN, lon = NaN] = pair.split(',').map(parseFloat);
    return [lon, lat];
  });
  if (ring.length < MIN_RING_POINT_COUNT || !ring.flat().every(Number.isFinite))
    throw new ProviderError('invalidResponse', 'A CAP polygon is not a ring of coordinates.');
  return ring;
}

function readTexts({ event, description = '', parameter, area }: Info) {
  return {
    event,
    description,
    impacts: parameter?.find(({ valueName }) => valueName === 'typicalImpacts')?.value ?? '',
    areaNames: area.map(({ areaDesc = '' }) => areaDesc),
  };
}

/** Everything but the texts is the same in every language. */
function readWarning(infos: Info[]): CapWarning | null {
  const [info] = infos;
  if (!info) throw new ProviderError('invalidResponse', 'The CAP message has no info element.');
  const [start, end] = [Date.parse(info.onset), Date.parse(info.expires)];
  if (!(start < end)) throw new ProviderError('invalidResponse', 'CAP onset is not a time before expires.');
  const level = LEVELS_BY_SEVERITY[info.severity];
  if (!level) return null;

  const findInfo = (language: Language) => infos.find((other) => other.language.startsWith(language)) ?? info;
  return {
    eventCode: info.eventCode[0]?.value ?? '',
    level,
    start,
    end,
    areaRings: info.area.map(({ polygon }) => polygon.map(parseRing)),
    texts: { en: readTexts(findInfo('en')), fi: readTexts(findInfo('fi')) },
  };
}

export function parseCapDocument(body: string): CapDocument {
  // The parser accepts a truncated document, which could lack the place's area.
  if (!body.trimEnd().endsWith('</alert>'))
    throw new ProviderError('invalidResponse', 'The CAP document does not end with </alert>.');
  const { identifier, status, msgType, references = '', info } = parseXml(alertSchema, body).alert;
  if (status !== 'Actual') return { id: identifier, referencedIds: [], warning: null };
  return {
    id: identifier,
    // Each reference is "sender,identifier,sent".
    referencedIds: references.split(/\s+/).flatMap((reference) => reference.split(',').slice(1, 2)),
    warning: msgType === 'Cancel' ? null : readWarning(validateResponse(array(infoSchema).required(), info)),
  };
}

/** The document's warning without its geometry, or null when none of its areas covers `point`. */
export function matchWarning({ id, warning }: CapDocument, point: Coordinates): WeatherWarning | null {
  if (!warning) return null;
  const { areaRings, texts, ...fields } = warning;
  const isSeaWarning = warning.eventCode.startsWith('sea');
  const areaMatches = areaRings.map((rings) =>
    rings.some((ring) =>
      isSeaWarning ? getDistanceToRingKm(point, ring) <= SEA_TOLERANCE_KM : isInsideRing(point, ring),
    ),
  );
  if (!areaMatches.includes(true)) return null;

  function getText(language: Language): WarningText {
    const { areaNames, ...text } = texts[language];
    return { ...text, areaName: areaNames.filter((_, areaIndex) => areaMatches[areaIndex]).join(', ') };
  }
  return { id, ...fields, texts: { en: getText('en'), fi: getText('fi') } };
}
