export type LakeTemperatureClient = object;
