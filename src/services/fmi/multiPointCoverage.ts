import { array, object, string, type InferType } from 'yup';

import type { Coordinates } from '../../domain/coordinates';
import { ProviderError } from '../http/ProviderError';
import { createXmlParser } from '../http/xml';

/** The samples of one station or forecast point, in response order. */
export interface CoverageSeries extends Coordinates {
  name: string;
  times: number[];
  /** By parameter name, parallel to `times`. FMI's `NaN` is null. */
  columns: Record<string, (number | null)[]>;
}

const POSITION_FIELD_COUNT = 3;

const parseXml = createXmlParser({
  arrayElements: ['member', 'pointMember', 'Point', 'field'],
  rawElements: ['positions', 'doubleOrNilReasonTupleList', 'sampledFeature'],
  attributes: ['name', 'numberReturned'],
});

const pointListSchema = object({ Point: array(object({ name: string(), pos: string().required() })) });

const observationSchema = object({
  featureOfInterest: object({
    SF_SpatialSamplingFeature: object({
      shape: object({
        // Observations wrap each point in `pointMember`; forecasts list them in one `pointMembers`.
        MultiPoint: object({
          pointMember: array(pointListSchema),
          pointMembers: pointListSchema.optional(),
        }).required(),
      }).required(),
    }).required(),
  }).required(),
  result: object({
    MultiPointCoverage: object({
      domainSet: object({
        SimpleMultiPoint: object({ positions: string().defined() }).required(),
      }).required(),
      rangeSet: object({
        DataBlock: object({ doubleOrNilReasonTupleList: string().defined() }).required(),
      }).required(),
      rangeType: object({
        DataRecord: object({ field: array(object({ '@name': string().required() })).required() }).required(),
      }).required(),
    }).required(),
  }).required(),
});

const collectionSchema = object({
  FeatureCollection: object({
    '@numberReturned': string().required(),
    member: array(object({ GridSeriesObservation: observationSchema.required() })),
  }).required(),
});

type Observation = InferType<typeof observationSchema>;

function splitNumbers(text: string): number[] {
  return text.match(/\S+/g)?.map(Number) ?? [];
}

function readPointNames({ featureOfInterest }: Observation): Map<string, string> {
  const { pointMember = [], pointMembers } = featureOfInterest.SF_SpatialSamplingFeature.shape.MultiPoint;
  const points = [...pointMember, pointMembers].flatMap((pointList) => pointList?.Point ?? []);
  return new Map(points.map(({ pos, name = '' }) => [splitNumbers(pos).join(), name]));
}

function readSeries(observation: Observation): CoverageSeries[] {
  const { domainSet, rangeSet, rangeType } = observation.result.MultiPointCoverage;
  const fieldNames = rangeType.DataRecord.field.map((field) => field['@name']);
  const positions = splitNumbers(domainSet.SimpleMultiPoint.positions);
  const values = splitNumbers(rangeSet.DataBlock.doubleOrNilReasonTupleList);
  const rowCount = positions.length / POSITION_FIELD_COUNT;
  if (
    !Number.isInteger(rowCount) ||
    !positions.every(Number.isFinite) ||
    values.length !== rowCount * fieldNames.length
  ) {
    throw new ProviderError(
      'invalidResponse',
      `${values.length} values do not fill ${rowCount} rows of ${fieldNames.length} fields.`,
    );
  }

  const pointNames = readPointNames(observation);
  const rowsByPoint = new Map<string, number[]>();
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const pointKey = `${positions[rowIndex * POSITION_FIELD_COUNT]},${positions[rowIndex * POSITION_FIELD_COUNT + 1]}`;
    const rowIndexes = rowsByPoint.get(pointKey);
    if (rowIndexes) rowIndexes.push(rowIndex);
    else rowsByPoint.set(pointKey, [rowIndex]);
  }

  function readValue(rowIndex: number, fieldIndex: number): number | null {
    const value = values[rowIndex * fieldNames.length + fieldIndex] ?? NaN;
    return Number.isFinite(value) ? value : null;
  }

  return [...rowsByPoint].map(([pointKey, rowIndexes]) => {
    const [lat = NaN, lon = NaN] = pointKey.split(',').map(Number);
    return {
      name: pointNames.get(pointKey) ?? '',
      lat,
      lon,
      times: rowIndexes.map((rowIndex) => (positions[rowIndex * POSITION_FIELD_COUNT + 2] ?? NaN) * 1000),
      columns: Object.fromEntries(
        fieldNames.map((fieldName, fieldIndex) => [
          fieldName,
          rowIndexes.map((rowIndex) => readValue(rowIndex, fieldIndex)),
        ]),
      ),
    };
  });
}

/** Parses FMI's `multipointcoverage` format. An empty collection gives an empty array. */
export function parseMultiPointCoverage(body: string): CoverageSeries[] {
  const { member = [], '@numberReturned': memberCount } = parseXml(collectionSchema, body).FeatureCollection;
  if (member.length === 0 && memberCount !== '0') {
    throw new ProviderError('invalidResponse', 'The collection has no member, but numberReturned is not 0.');
  }
  return member.flatMap(({ GridSeriesObservation }) => readSeries(GridSeriesObservation));
}
