export type WarningsClient = object;
