import type { CameraImage, RoadCamera, RoadMeasurement, RoadStation } from '../../domain/roadWeather';
import type { Language } from '../../domain/settings';

export interface RoadWeatherClient {
  /** Every operating station in Finland. */
  fetchStations(): Promise<RoadStation[]>;
  /** Readable names, such as "Road 1 Espoo, Nupuri". */
  fetchStationNames(stationId: number): Promise<Partial<Record<Language, string>>>;
  fetchMeasurements(stationId: number): Promise<RoadMeasurement[]>;
  /** Every operating camera in Finland. */
  fetchCameras(): Promise<RoadCamera[]>;
  fetchCameraImage(camera: RoadCamera): Promise<CameraImage>;
}
