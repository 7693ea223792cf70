import { createWidgetRecorder } from './createWidgetRecorder';
import { buildForecastSources, buildHourPoints } from './forecastBuilders';

/** Sources with constant temperatures, MET Norway's 9 °C, and a widget recorder. */
export function createWidgetServices(fmiTempC = 5, openMeteoTempC = 10) {
  const buildPoints = (tempC: number) => buildHourPoints(60, () => ({ tempC }));
  const forecastSources = buildForecastSources({
    fmi: buildPoints(fmiTempC),
    metno: buildPoints(9),
    openmeteo: buildPoints(openMeteoTempC),
  });
  return { forecastSources, widgets: createWidgetRecorder() };
}
