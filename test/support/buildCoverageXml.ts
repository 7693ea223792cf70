export interface CoverageStation {
  name: string;
  lat: number;
  lon: number;
  /** `time` is in Unix milliseconds. `values` is parallel to the field names, and null is written as `NaN`. */
  rows: { time: number; values: (number | null)[] }[];
}

interface Coverage {
  fields: readonly string[];
  /** No stations give FMI's empty collection. */
  stations: CoverageStation[];
  /** An observation wraps each point in `pointMember`; a forecast lists all in one `pointMembers`. */
  kind?: 'observation' | 'forecast';
}

const ROW_INDENT = ' '.repeat(16);
const META_URL = 'https://opendata.fmi.fi/meta?observableProperty=forecast';
const NAMESPACE_PREFIXES = 'wfs xsi xlink om omso ompr gml gmd gco swe gmlcov sam sams target'.split(' ');

function formatPosition({ lat, lon }: CoverageStation): string {
  return `${lat.toFixed(5)} ${lon.toFixed(5)}`;
}

function formatValue(value: number | null): string {
  if (value === null) return 'NaN';
  return Number.isInteger(value) ? value.toFixed(1) : String(value);
}

function buildLocation({ name }: CoverageStation, index: number): string {
  return `<target:member><target:Location gml:id="location-${index}">
    <gml:identifier codeSpace="http://xml.fmi.fi/namespace/stationcode/geoid">${index}</gml:identifier>
    <gml:name codeSpace="http://xml.fmi.fi/namespace/locationcode/name">${name}</gml:name>
    <target:representativePoint xlink:href="#point-${index}"/>
    <target:timezone>Europe/Helsinki</target:timezone>
  </target:Location></target:member>`;
}

function buildPoints({ stations, kind }: Coverage): string {
  const points = stations.map(
    (station, index) =>
      `<gml:Point gml:id="point-${index}" srsName="http://www.opengis.net/def/crs/EPSG/0/4258" srsDimension="2">
        <gml:name>${station.name}</gml:name><gml:pos>${formatPosition(station)} </gml:pos>
      </gml:Point>`,
  );
  if (kind === 'forecast') return `<gml:pointMembers>${points.join('')}</gml:pointMembers>`;
  return points.map((point) => `<gml:pointMember>${point}</gml:pointMember>`).join('');
}

function buildMember(coverage: Coverage): string {
  const { fields, stations } = coverage;
  const positionLines = stations.flatMap((station) =>
    station.rows.map(({ time }) => `${ROW_INDENT}${formatPosition(station)}  ${time / 1000}\n`),
  );
  const valueLines = stations.flatMap(({ rows }) =>
    rows.map(({ values }) => `${ROW_INDENT}${values.map(formatValue).join(' ')} \n`),
  );
  const fieldElements = fields.map(
    (field) => `<swe:field name="${field}"  xlink:href="${META_URL}&amp;param=${field}&amp;language=eng"/>`,
  );
  return `<wfs:member><omso:GridSeriesObservation gml:id="observation-1">
  <om:phenomenonTime><gml:TimePeriod gml:id="time-interval-1">
    <gml:beginPosition>2026-01-01T00:00:00Z</gml:beginPosition><gml:endPosition>2026-01-02T00:00:00Z</gml:endPosition>
  </gml:TimePeriod></om:phenomenonTime>
  <om:resultTime><gml:TimeInstant gml:id="time-1">
    <gml:timePosition>2026-01-01T00:00:00Z</gml:timePosition>
  </gml:TimeInstant></om:resultTime>
  <om:procedure xlink:href="http://xml.fmi.fi/inspire/process/opendata"/>
  <om:parameter><om:NamedValue>
    <om:name xlink:href="http://xml.fmi.fi/inspire/process/opendata"/><om:value>atmosphere</om:value>
  </om:NamedValue></om:parameter>
  <om:observedProperty xlink:href="${META_URL}&amp;param=${fields.join()}&amp;language=eng"/>
  <om:featureOfInterest><sams:SF_SpatialSamplingFeature gml:id="sampling-feature-1">
    <sam:sampledFeature><target:LocationCollection gml:id="sampled-target-1">
      ${stations.map(buildLocation).join('')}
    </target:LocationCollection></sam:sampledFeature>
    <sams:shape><gml:MultiPoint gml:id="multi-point-1">${buildPoints(coverage)}</gml:MultiPoint></sams:shape>
  </sams:SF_SpatialSamplingFeature></om:featureOfInterest>
  <om:result><gmlcov:MultiPointCoverage gml:id="coverage-1">
    <gml:domainSet><gmlcov:SimpleMultiPoint gml:id="domain-1" srsDimension="3">
      <gmlcov:positions>\n${positionLines.join('')}</gmlcov:positions>
    </gmlcov:SimpleMultiPoint></gml:domainSet>
    <gml:rangeSet><gml:DataBlock>
      <gml:rangeParameters/>
      <gml:doubleOrNilReasonTupleList>\n${valueLines.join('')}</gml:doubleOrNilReasonTupleList>
    </gml:DataBlock></gml:rangeSet>
    <gml:coverageFunction><gml:CoverageMappingRule>
      <gml:ruleDefinition>Linear</gml:ruleDefinition>
    </gml:CoverageMappingRule></gml:coverageFunction>
    <gmlcov:rangeType><swe:DataRecord>${fieldElements.join('\n')}</swe:DataRecord></gmlcov:rangeType>
  </gmlcov:MultiPointCoverage></om:result>
</omso:GridSeriesObservation></wfs:member>`;
}

/** A response of FMI's `multipointcoverage` format. */
export function buildCoverageXml(coverage: Coverage): string {
  const memberCount = coverage.stations.length > 0 ? 1 : 0;
  const namespaces = NAMESPACE_PREFIXES.map((prefix) => `xmlns:${prefix}="http://www.opengis.net/${prefix}"`);
  return `<?xml version="1.0" encoding="UTF-8"?>
<wfs:FeatureCollection numberMatched="${memberCount}" numberReturned="${memberCount}"
  ${namespaces.join('\n  ')}>
${memberCount > 0 ? buildMember(coverage) : ''}
</wfs:FeatureCollection>`;
}

/** FMI's HTTP 400. The default text is its answer outside a product's area. */
export function buildFmiExceptionReply(exceptionText = "No data available for 'Madrid'!") {
  return {
    status: 400,
    body: `<?xml version="1.0" encoding="UTF-8"?>
<ExceptionReport xmlns="http://www.opengis.net/ows/1.1" version="2.0.0">
  <Exception exceptionCode="OperationParsingFailed">
    <ExceptionText>${exceptionText}</ExceptionText>
    <ExceptionText>URI: /wfs?request=getFeature</ExceptionText>
  </Exception>
</ExceptionReport>`,
  };
}
