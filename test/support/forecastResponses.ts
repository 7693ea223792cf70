import { DAY_MS, floorToHour, HOUR_MS } from '../../src/domain/time';
import { buildCoverageXml } from './buildCoverageXml';

/** Values by the provider's own variable name, for the row stamped `time`. They replace the defaults. */
export type GetRowValues = (time: number) => Record<string, number | null>;

const FMI_DEFAULTS: Record<string, number> = {
  Temperature: 10,
  Precipitation1h: 0,
  WindSpeedMS: 3,
  WindGust: 7,
  HourlyMaximumGust: 6,
  WindDirection: 180,
  Humidity: 70,
  Pressure: 1013,
  TotalCloudCover: 50,
  DewPoint: 5,
  Visibility: 30_000,
  WeatherSymbol3: 2,
};
const HARMONIE_ROW_COUNT = 61;
const EDITED_ROW_COUNT = 229;

export function isHarmonieRequest(url: URL): boolean {
  return url.search.includes('harmonie');
}

/** FMI's answer to the forecast request `url`. As in the service, rows past the product's horizon are `NaN`. */
export function buildFmiResponse(url: URL, getValues: GetRowValues = () => ({})): string {
  const getParameter = (name: string) => url.searchParams.get(name) ?? '';
  const fields = getParameter('parameters').split(',');
  const startTime = Date.parse(getParameter('starttime'));
  const rowCount = (Date.parse(getParameter('endtime')) - startTime) / HOUR_MS + 1;
  const filledRowCount = isHarmonieRequest(url) ? HARMONIE_ROW_COUNT : EDITED_ROW_COUNT;
  const rows = Array.from({ length: rowCount }, (_, rowIndex) => {
    const time = startTime + rowIndex * HOUR_MS;
    const values = rowIndex < filledRowCount ? { ...FMI_DEFAULTS, ...getValues(time) } : {};
    return { time, values: fields.map((field) => values[field] ?? null) };
  });
  const [lat = NaN, lon = NaN] = getParameter('latlon').split(',').map(Number);
  return buildCoverageXml({ kind: 'forecast', fields, stations: [{ name: 'Tampere', lat, lon, rows }] });
}

/** The unit and the default value of each variable. */
const OPEN_METEO_VARIABLES: Record<string, [string, number]> = {
  temperature_2m: ['°C', 10],
  precipitation: ['mm', 0],
  wind_speed_10m: ['m/s', 3],
  wind_gusts_10m: ['m/s', 6],
  wind_direction_10m: ['°', 180],
  relative_humidity_2m: ['%', 70],
  pressure_msl: ['hPa', 1013],
  cloud_cover: ['%', 50],
  visibility: ['m', 24_140],
  dew_point_2m: ['°C', 5],
  weather_code: ['wmo code', 2],
};
const ICON_ROW_COUNT = 180;

/**
 * Open-Meteo's answer to the forecast request `url`, from the start of the current UTC day.
 * As in the service, ICON has no visibility and ends after 7.5 days.
 */
export function buildOpenMeteoResponse(
  url: URL,
  getIconValues: GetRowValues = () => ({}),
  getGfsValues = getIconValues,
) {
  const getList = (name: string) => url.searchParams.get(name)?.split(',') ?? [];
  const dayStart = Math.floor(Date.now() / DAY_MS) * DAY_MS;
  const rowCount = Number(url.searchParams.get('forecast_days')) * 24;
  const times = Array.from({ length: rowCount }, (_, rowIndex) => dayStart + rowIndex * HOUR_MS);
  const units: Record<string, string> = { time: 'unixtime' };
  const hourly: Record<string, (number | null)[]> = { time: times.map((time) => time / 1000) };

  for (const model of getList('models')) {
    const isIcon = model === 'icon_seamless';
    const rows = times.map(isIcon ? getIconValues : getGfsValues);
    for (const variable of getList('hourly')) {
      const [unit, defaultValue] = OPEN_METEO_VARIABLES[variable] ?? ['undefined', null];
      const isMissing = isIcon && variable === 'visibility';
      units[`${variable}_${model}`] = isMissing ? 'undefined' : unit;
      hourly[`${variable}_${model}`] = rows.map(({ [variable]: value = defaultValue }, rowIndex) =>
        isMissing || (isIcon && rowIndex >= ICON_ROW_COUNT) ? null : value,
      );
    }
  }
  return { latitude: 61.5, longitude: 23.75, timezone: 'GMT', hourly_units: units, hourly };
}

/** Replaces the defaults of one MET Norway entry. An undefined value removes its key. */
interface MetEntryValues {
  instant?: Record<string, unknown>;
  /** The details of `next_1_hours` and of `next_6_hours`. */
  period?: Record<string, unknown>;
  symbolCode?: string;
}

const MET_UNITS = {
  air_pressure_at_sea_level: 'hPa',
  air_temperature: 'celsius',
  precipitation_amount: 'mm',
  relative_humidity: '%',
  wind_speed: 'm/s',
  wind_speed_of_gust: 'm/s',
};
const MET_INSTANT_DEFAULTS = {
  air_pressure_at_sea_level: 1013,
  air_temperature: 10,
  cloud_area_fraction: 50,
  dew_point_temperature: 5,
  relative_humidity: 70,
  wind_from_direction: 180,
  wind_speed: 3,
};
const MET_STEP_MS = 6 * HOUR_MS;
const MET_MIN_HOURLY_COUNT = 51;
const MET_HORIZON_MS = 237 * HOUR_MS;

/** MET Norway's `complete` forecast: hourly entries, then 6-hour steps, and a last entry with only `instant`. */
export function buildMetResponse(getValues: (time: number) => MetEntryValues = () => ({})) {
  const startTime = floorToHour(Date.now());
  const firstStepTime = Math.ceil((startTime + MET_MIN_HOURLY_COUNT * HOUR_MS) / MET_STEP_MS) * MET_STEP_MS;
  const lastTime = Math.floor((startTime + MET_HORIZON_MS) / MET_STEP_MS) * MET_STEP_MS;
  const timeseries = [];

  for (let time = startTime; time <= lastTime; time += time < firstStepTime ? HOUR_MS : MET_STEP_MS) {
    const { instant, period, symbolCode = 'partlycloudy_day' } = getValues(time);
    const isHourly = time < firstStepTime;
    const hasStep = isHourly ? time + MET_STEP_MS <= firstStepTime : time < lastTime;
    const summary = { symbol_code: symbolCode };
    const periodBlock = { summary, details: { precipitation_amount: 0, ...period } };
    timeseries.push({
      time: new Date(time).toISOString().replace('.000', ''),
      data: {
        instant: {
          details: { ...MET_INSTANT_DEFAULTS, ...(isHourly && { wind_speed_of_gust: 6 }), ...instant },
        },
        ...(hasStep && { next_12_hours: { summary, details: {} }, next_6_hours: periodBlock }),
        ...(isHourly && { next_1_hours: periodBlock }),
      },
    });
  }
  return { type: 'Feature', properties: { meta: { units: { ...MET_UNITS } }, timeseries } };
}

/** A valid body with the default values for any of the four forecast requests. */
export function buildForecastResponse(url: URL): string | object {
  if (url.host === 'opendata.fmi.fi') return buildFmiResponse(url);
  return url.host === 'api.met.no' ? buildMetResponse() : buildOpenMeteoResponse(url);
}
