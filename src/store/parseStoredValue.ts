import { number, object, type Schema } from 'yup';

export const STORE_FORMAT_VERSION = 1;

export type StoredFields = Record<string, unknown>;

/** Returns `value` when it satisfies `schema`, otherwise `fallback`. */
export type ValidateField = <Value, Fallback>(
  schema: Schema<Value>,
  value: unknown,
  fallback: Fallback,
) => Value | Fallback;

/** Builds a complete state from whatever `fields` holds. */
export type ParseState<State> = (fields: StoredFields, validateField: ValidateField) => State;

interface ParsedValue<State> {
  state: State;
  /** `damaged`: `state` lacks a part of the stored value. */
  failure: 'damaged' | 'newerVersion' | null;
}

const envelopeSchema = object({ version: number().integer().min(1).required(), state: object() }).required();

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Validates the text of a storage key field by field. An omitted field is not damage: it loads as its default. */
export function parseStoredValue<State>(
  text: string | null,
  parseState: ParseState<State>,
): ParsedValue<State> {
  let isDamaged = false;
  const validateField: ValidateField = (schema, value, fallback) => {
    if (value === undefined) return fallback;
    if (schema.isValidSync(value, { strict: true })) return schema.cast(value, { stripUnknown: true });
    isDamaged = true;
    return fallback;
  };

  const envelope = text === null ? { version: STORE_FORMAT_VERSION, state: {} } : parseJson(text);
  if (!envelopeSchema.isValidSync(envelope, { strict: true })) {
    return { state: parseState({}, validateField), failure: 'damaged' };
  }
  const state = parseState(envelope.state ?? {}, validateField);
  if (envelope.version > STORE_FORMAT_VERSION) return { state, failure: 'newerVersion' };
  return { state, failure: isDamaged ? 'damaged' : null };
}
