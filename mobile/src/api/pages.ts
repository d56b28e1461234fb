import type { Page } from '@sameroll/contracts/common';
import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryKey,
  queryOptions,
} from '@tanstack/react-query';

import type { HttpClient } from './httpClient';

/** The options of an infinite query over a route that takes ?cursor=. */
export function createPagedQuery<Item>(
  http: HttpClient,
  queryKey: QueryKey,
  url: string,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: async ({ pageParam }) =>
      (await http.get<Page<Item>>(url, { params: { cursor: pageParam } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
}

/** The options of a query over a route that returns its whole list in one page. */
export function createListQuery<Item>(
  http: HttpClient,
  queryKey: QueryKey,
  url: string,
  params?: object,
) {
  return queryOptions({
    queryKey,
    queryFn: async () =>
      (await http.get<Page<Item>>(url, { params })).data.items,
  });
}

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

/** Returns cached pages with updateItems applied to each page's items. */
export function updatePages<Item, PageParam>(
  data: InfiniteData<Page<Item>, PageParam> | undefined,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): InfiniteData<Page<Item>, PageParam> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page, index) => ({
        ...page,
        items: updateItems(page.items, index),
      })),
    }
  );
}

/** Returns cached pages that start with item, without any earlier item that has the same idField. */
export function prependItem<Item, PageParam>(
  data: InfiniteData<Page<Item>, PageParam> | undefined,
  item: Item,
  idField: keyof Item,
): InfiniteData<Page<Item>, PageParam> | undefined {
  return updatePages(data, (items, pageIndex) => {
    const otherItems = items.filter(other => other[idField] !== item[idField]);
    return pageIndex === 0 ? [item, ...otherItems] : otherItems;
  });
}

export function keepFirstPages<PageData, PageParam>(
  data: InfiniteData<PageData, PageParam>,
  pageCount: number,
): InfiniteData<PageData, PageParam> {
  return {
    pages: data.pages.slice(0, pageCount),
    pageParams: data.pageParams.slice(0, pageCount),
  };
}
