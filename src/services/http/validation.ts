import { mixed, ValidationError, type AnySchema, type InferType } from 'yup';

import { ProviderError } from './ProviderError';

function isNumberColumn(value: unknown): value is (number | null)[] {
  return Array.isArray(value) && value.every((element) => element === null || Number.isFinite(element));
}

/** One predicate for a whole column is about 100 times faster than `array(number())`. */
export const numberColumnSchema = mixed(isNumberColumn);

/** Validates without casting. Throws a ProviderError that names the path but not the value. */
export function validateResponse<Schema extends AnySchema>(
  schema: Schema,
  value: unknown,
): InferType<Schema> {
  try {
    return schema.validateSync(value, { strict: true });
  } catch (error) {
    const path = ValidationError.isError(error) && error.path ? error.path : 'the root';
    throw new ProviderError('invalidResponse', `The response does not match the schema at ${path}.`);
  }
}

export function parseJsonResponse<Schema extends AnySchema>(schema: Schema, body: string): InferType<Schema> {
  let value: unknown;
  try {
    value = JSON.parse(body);
  } catch {
    throw new ProviderError('invalidResponse', 'The response is not valid JSON.');
  }
  return validateResponse(schema, value);
}
