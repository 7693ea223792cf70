import { XMLParser } from 'fast-xml-parser';
import type { AnySchema, InferType } from 'yup';

import { ProviderError } from './ProviderError';
import { validateResponse } from './validation';

interface XmlParserOptions {
  /** Elements that are arrays even when they occur once. */
  arrayElements?: readonly string[];
  /** Elements whose content is kept as one unparsed string, which is faster. */
  rawElements?: readonly string[];
  /** Attributes to keep, without their namespace prefix. They appear as `@name`. */
  attributes?: readonly string[];
}

/** Namespace prefixes are removed, every value is a string, and text beside attributes is `#text`. */
export function createXmlParser({
  arrayElements = [],
  rawElements = [],
  attributes = [],
}: XmlParserOptions = {}) {
  const parser = new XMLParser({
    removeNSPrefix: true,
    parseTagValue: false,
    attributeNamePrefix: '@',
    ignoreAttributes: attributes.length === 0 || ((name) => !attributes.includes(name)),
    // No callback reads the element's path, so the parser need not build it as a string.
    jPath: false,
    isArray: (name) => arrayElements.includes(name),
    stopNodes: rawElements.map((name) => `*.${name}`),
  });

  return function parseXmlResponse<Schema extends AnySchema>(
    schema: Schema,
    body: string,
  ): InferType<Schema> {
    let value: unknown;
    try {
      value = parser.parse(body);
    } catch {
      throw new ProviderError('invalidResponse', 'The response is not valid XML.');
    }
    return validateResponse(schema, value);
  };
}
