export type EnsembleClient = object;
