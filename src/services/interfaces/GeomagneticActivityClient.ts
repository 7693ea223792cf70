export type GeomagneticActivityClient = object;
