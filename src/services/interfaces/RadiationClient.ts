export type RadiationClient = object;
