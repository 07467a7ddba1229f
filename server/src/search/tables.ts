import type { GeneratedAlways } from 'kysely';
import type { Timestamp } from '../database/columns';

export interface SearchTables {
  searchTerms: {
    organisationId: string;
    orderId: string;
    orderedAt: Timestamp;
    term: string;
    words: string;
    stem: GeneratedAlways<string>;
  };
}
