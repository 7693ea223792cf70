import { SchematicMap } from '../../components/SchematicMap/SchematicMap';

export function selectWeatherMap() {
  return SchematicMap;
}
