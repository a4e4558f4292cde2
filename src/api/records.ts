import { createShapeError, readArray, readNumber, readRecord, type OdooRecord } from './responseValues';
import type { Transport } from './transport';

const PAGE_SIZE = 1000;

export type MethodCaller = Pick<Transport, 'callMethod'>;

export type DomainCondition = [field: string, operator: string, value: unknown];

interface SearchRequest<Result> {
  model: string;
  domain: DomainCondition[];
  fields: string[];
  context?: Record<string, unknown>;
  parseRecord: (record: OdooRecord) => Result;
  onPage?: () => void;
}

/** Reads every matching record. Paging by id skips no record when others are deleted between two pages. */
export async function searchRecords<Result>(
  { callMethod }: MethodCaller,
  { model, domain, fields, context, parseRecord, onPage }: SearchRequest<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let lastId = 0;
  let page: OdooRecord[];
  do {
    const pageDomain = [...domain, ['id', '>', lastId]];
    const keywordArguments = { domain: pageDomain, fields, order: 'id', limit: PAGE_SIZE, context };
    page = readArray(await callMethod({ model, method: 'search_read', keywordArguments })).map(readRecord);
    for (const record of page) {
      const id = readNumber(record.id);
      if (id <= lastId) throw createShapeError('ascending ids');
      lastId = id;
      results.push(parseRecord(record));
    }
    onPage?.();
  } while (page.length === PAGE_SIZE);
  return results;
}

export async function fetchRecords(
  { callMethod }: MethodCaller,
  model: string,
  ids: number[],
  fields: string[],
): Promise<OdooRecord[]> {
  const result = await callMethod({
    model,
    method: 'read',
    positionalArguments: { ids },
    keywordArguments: { fields },
  });
  return readArray(result).map(readRecord);
}

/** Resolves to `undefined` if the model has no such field, or the user may not read it. */
export async function fetchFieldDefinition(
  { callMethod }: MethodCaller,
  model: string,
  field: string,
  attributes: string[],
): Promise<unknown> {
  const keywordArguments = { allfields: [field], attributes };
  return readRecord(await callMethod({ model, method: 'fields_get', keywordArguments }))[field];
}
