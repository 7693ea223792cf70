import { array, object, string } from 'yup';

import { isPresent } from '../../domain/numbers';
import { MINUTE_MS } from '../../domain/time';
import { createQueuedHttpClient } from '../http/createQueuedHttpClient';
import type { HttpClient } from '../http/HttpClient';
import { isRefusal, ProviderError } from '../http/ProviderError';
import { createXmlParser } from '../http/xml';
import type { WarningsClient } from '../interfaces/WarningsClient';
import { matchWarning, parseCapDocument, type CapDocument } from './capDocument';

const CAP_URL_PREFIX = 'https://alerts.fmi.fi/cap/';
/** The Atom feed embeds every document and can exceed 100 MB. */
const INDEX_URL = `${CAP_URL_PREFIX}feed/rss_en-GB.rss`;
const INDEX_MAX_AGE_MS = 10 * MINUTE_MS;
const DOCUMENT_CONCURRENCY = 4;

const parseXml = createXmlParser({ arrayElements: ['item'] });

const indexSchema = object({
  rss: object({
    channel: object({
      title: string().required(),
      item: array(object({ link: string().required() })),
    }).required(),
  }).required(),
});

async function fetchLinks(http: HttpClient): Promise<string[]> {
  const { body } = await http.get({ url: INDEX_URL });
  // The parser accepts a truncated index, which would hide warnings.
  if (!body.trimEnd().endsWith('</rss>'))
    throw new ProviderError('invalidResponse', 'The warning index does not end with </rss>.');
  const { item = [] } = parseXml(indexSchema, body).rss.channel;
  return [...new Set(item.map(({ link }) => link))];
}

async function fetchDocument(http: HttpClient, link: string): Promise<CapDocument> {
  if (!link.startsWith(CAP_URL_PREFIX))
    throw new ProviderError('invalidResponse', `An index link does not start with ${CAP_URL_PREFIX}.`);
  return parseCapDocument((await http.get({ url: link })).body);
}

/** FMI has no query by position, so every place shares one download of the national set. */
export function createWarningsClient(http: HttpClient): WarningsClient {
  const documentHttp = createQueuedHttpClient(http, DOCUMENT_CONCURRENCY);
  /** A published document never changes. */
  const documentCache = new Map<string, Promise<CapDocument>>();
  let indexCache: { links: Promise<string[]>; requestedAt: number } | undefined;

  function getLinks(): Promise<string[]> {
    if (!indexCache || Date.now() - indexCache.requestedAt >= INDEX_MAX_AGE_MS) {
      indexCache = { links: fetchLinks(http), requestedAt: Date.now() };
      indexCache.links.catch(() => (indexCache = undefined));
    }
    return indexCache.links;
  }

  function getDocument(link: string): Promise<CapDocument> {
    const document = documentCache.get(link) ?? fetchDocument(documentHttp, link);
    documentCache.set(link, document);
    document.catch(() => documentCache.delete(link));
    return document;
  }

  return {
    async fetchWarnings(coordinates) {
      const links = await getLinks();
      for (const link of documentCache.keys()) if (!links.includes(link)) documentCache.delete(link);

      const results = await Promise.allSettled(links.map(getDocument));
      const documents = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
      const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
      // A refusal must reach the query cache, which then stops its automatic retries.
      const fatalError = errors.find(isRefusal) ?? (documents.length === 0 ? errors[0] : undefined);
      if (fatalError) throw fatalError;

      const replacedIds = new Set(documents.flatMap(({ referencedIds }) => referencedIds));
      const warnings = documents
        .filter(({ id }) => !replacedIds.has(id))
        .map((document) => matchWarning(document, coordinates))
        .filter(isPresent);
      return { warnings, isComplete: errors.length === 0 };
    },
  };
}
