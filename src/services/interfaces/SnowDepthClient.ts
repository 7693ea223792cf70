export type SnowDepthClient = object;
