import { createQuery, serverQueries } from '@/core/api/server-queries';
import {
  CASH_BOOK_PAGE_SIZE,
  type CashBookEntry,
  listCashBookEntriesEndpoint,
} from '@/domain/api/cash-book';
import {
  type ClosedDay,
  type DayCloseBlocker,
  type DayReport,
  getDayReportEndpoint,
  listClosedDaysEndpoint,
  listDayCloseBlockersEndpoint,
} from '@/domain/api/day-close';

/** The last item of a full page; a shorter page is the last one. */
function getCursorItem<Item>(page: Item[]): Item | undefined {
  return page[CASH_BOOK_PAGE_SIZE - 1];
}

const cashBookQueries = serverQueries.injectEndpoints({
  endpoints: (build) => ({
    getDayReport: build.query<DayReport, string>({
      query: (id) => createQuery(getDayReportEndpoint, { params: { id } }),
    }),
    listDayCloseBlockers: build.query<{ blockers: DayCloseBlocker[] }, void>({
      query: () => createQuery(listDayCloseBlockersEndpoint, {}),
      keepUnusedDataFor: 0,
    }),
    listClosedDays: build.infiniteQuery<{ days: ClosedDay[] }, void, number | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ days }) => getCursorItem(days)?.zNumber,
      },
      query: ({ pageParam }) =>
        createQuery(listClosedDaysEndpoint, { query: { beforeZNumber: pageParam ?? undefined } }),
    }),
    listDayEntries: build.infiniteQuery<{ entries: CashBookEntry[] }, string, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ entries }) => getCursorItem(entries)?.id,
      },
      query: ({ queryArg: id, pageParam }) =>
        createQuery(listCashBookEntriesEndpoint, {
          params: { id },
          query: { afterId: pageParam ?? undefined },
        }),
    }),
  }),
});

export const {
  useGetDayReportQuery,
  useListDayCloseBlockersQuery,
  useListClosedDaysInfiniteQuery,
  useListDayEntriesInfiniteQuery,
} = cashBookQueries;
