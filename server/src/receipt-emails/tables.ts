import type { Language } from '@/domain/language';
import type { GeneratedTimestamp, NullableTimestamp } from '../database/columns';

export interface ReceiptEmailTables {
  receiptEmails: {
    id: string;
    organisationId: string;
    orderId: string;
    email: string | null;
    language: Language;
    createdAt: GeneratedTimestamp;
    sentAt: NullableTimestamp;
  };
}
