export type WavesClient = object;
