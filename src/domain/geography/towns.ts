import towns from './towns.json';

/** Map labels in order of precedence. Each entry of towns.json is "name,lon,lat". */
export const TOWNS = towns.map((town) => {
  const [name = '', lon, lat] = town.split(',');
  return { name, lon: Number(lon), lat: Number(lat) };
});
