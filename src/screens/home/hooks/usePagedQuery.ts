import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

const PAGE_SIZE = 40;

interface PagedQuery<Item> {
  query: UseQueryResult<Item[]>;
  loadNextPage(): void;
}

function flattenPages<Item>(data: InfiniteData<Item[]>): Item[] {
  return data.pages.flat();
}

/** Loads a list page by page, so its cost does not depend on the notebook's size. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  loadPage: (limit: number, offset: number) => Promise<Item[]>,
): PagedQuery<Item> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(PAGE_SIZE, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < PAGE_SIZE ? undefined : pages.length * PAGE_SIZE,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
  return {
    query,
    loadNextPage: () => {
      if (query.hasNextPage) {
        query.fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}
