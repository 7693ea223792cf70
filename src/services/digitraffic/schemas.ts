import { array, boolean, mixed, number, object, string } from 'yup';

/** `[lon, lat]`, optionally followed by an altitude. */
function isPosition(value: unknown): value is [number, number] {
  return Array.isArray(value) && value.length >= 2 && value.every(Number.isFinite);
}

const finiteNumberSchema = number()
  .required()
  .test((value) => Number.isFinite(value));
const timeSchema = string().test((value) => !value || Number.isFinite(Date.parse(value)));
const geometrySchema = object({ coordinates: mixed(isPosition).required() }).nullable();
const siteFields = { name: string().required(), collectionStatus: string().nullable() };

export const stationListSchema = object({
  features: array(
    object({ id: finiteNumberSchema, geometry: geometrySchema, properties: object(siteFields).required() }),
  ).required(),
});

export const stationDetailSchema = object({
  properties: object({
    names: object({ en: string().nullable(), fi: string().nullable() }).nullable(),
  }).required(),
});

export const stationDataSchema = object({
  sensorValues: array(
    object({
      id: number().required(),
      value: finiteNumberSchema,
      measuredTime: timeSchema.required(),
      reliability: string().nullable(),
    }),
  ).required(),
});

export const cameraListSchema = object({
  features: array(
    object({
      id: string().required(),
      geometry: geometrySchema,
      properties: object({
        ...siteFields,
        presets: array(object({ id: string().required(), inCollection: boolean() })).required(),
      }).required(),
    }),
  ).required(),
});

export const cameraDataSchema = object({
  presets: array(object({ id: string().required(), measuredTime: timeSchema.nullable() })).required(),
});
