import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import type { Database } from '../adapters/Database';
import { useDependencies } from '../contexts/DependenciesContext';
import { PAGE_SIZE, type PageRange } from '../database/paging';

/** Runs `read`. When `queryKey` changes, the previous result stays until the new one arrives. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Promise<Data>,
) {
  const { database } = useDependencies();
  return useQuery({ queryKey, queryFn: () => read(database), placeholderData: keepPreviousData });
}

function flattenPages<Row>(data: InfiniteData<Row[]>): Row[] {
  return data.pages.flat();
}

/** Like `useDatabaseQuery`, a page at a time. `data` holds all the loaded rows. */
export function usePagedQuery<Row>(
  queryKey: QueryKey,
  readPage: (database: Database, range: PageRange) => Promise<Row[]>,
  { isEnabled = true } = {},
) {
  const { database } = useDependencies();
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(database, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === PAGE_SIZE ? lastOffset + PAGE_SIZE : undefined,
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });

  function loadNextPage() {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { data, isError, refetch, hasNextPage, loadNextPage };
}
