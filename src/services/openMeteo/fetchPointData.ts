import type { AnySchema, InferType } from 'yup';

import { roundCoordinates, type Coordinates } from '../../domain/coordinates';
import type { HttpClient, HttpRequest } from '../http/HttpClient';
import { parseJsonResponse } from '../http/validation';

/** Sends `request` with the rounded `coordinates`, and validates the JSON response against `schema`. */
export async function fetchPointData<Schema extends AnySchema>(
  http: HttpClient,
  request: HttpRequest,
  coordinates: Coordinates,
  schema: Schema,
): Promise<InferType<Schema>> {
  const { lat, lon } = roundCoordinates(coordinates);
  const { body } = await http.get({
    ...request,
    params: { latitude: lat, longitude: lon, ...request.params },
  });
  return parseJsonResponse(schema, body);
}
