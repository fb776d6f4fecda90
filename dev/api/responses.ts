import type { Page } from '../../src/services/pagination';

const PAGE_SIZE = 50;

export function createErrorResponse(status: number, code: string, extraFields = {}): Response {
  return new Response(JSON.stringify({ code, detail: code, ...extraFields }), { status });
}

export function createPage<Item>(items: Item[], cursor = '0'): Page<Item> {
  const startIndex = Number(cursor);
  const endIndex = startIndex + PAGE_SIZE;
  return {
    results: items.slice(startIndex, endIndex),
    next: endIndex < items.length ? String(endIndex) : null,
  };
}
