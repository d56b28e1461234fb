import type { InfiniteData } from '@tanstack/react-query';

export function keepFirstPages<PageData, PageParam>(
  data: InfiniteData<PageData, PageParam>,
  pageCount: number,
): InfiniteData<PageData, PageParam> {
  return {
    pages: data.pages.slice(0, pageCount),
    pageParams: data.pageParams.slice(0, pageCount),
  };
}
