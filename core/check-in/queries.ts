import { createQuery, serverQueries } from '@/core/api/server-queries';
import {
  type CheckInCount,
  countCheckInsEndpoint,
  type Entrance,
  type EntranceEvent,
  listEntranceEventsEndpoint,
} from '@/domain/api/check-in';

export const checkInQueries = serverQueries
  .enhanceEndpoints({ addTagTypes: ['CheckInCount'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listEntranceEvents: build.query<{ events: EntranceEvent[] }, void>({
        query: () => createQuery(listEntranceEventsEndpoint, {}),
      }),
      countCheckIns: build.query<CheckInCount, Entrance>({
        query: (entrance) => createQuery(countCheckInsEndpoint, { query: entrance }),
        providesTags: ['CheckInCount'],
      }),
    }),
  });
