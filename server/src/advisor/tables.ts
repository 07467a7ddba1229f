import type { Generated, Selectable } from 'kysely';
import type { AccessOutcome, AdvisorResource } from '@/domain/advisor';
import type { AdvisorGrant } from '@/domain/api/advisor';
import type { Language } from '@/domain/language';
import type { GeneratedTimestamp, NullableTimestamp, Timestamp } from '../database/columns';

export interface AdvisorTables {
  advisorGrants: {
    id: string;
    organisationId: string;
    email: string;
    language: Language;
    tokenHash: Buffer;
    encryptedToken: string;
    mailState: Generated<AdvisorGrant['mailState']>;
    createdAt: GeneratedTimestamp;
    expiresAt: Timestamp;
    revokedAt: NullableTimestamp;
  };
  advisorAccesses: {
    id: Generated<number>;
    grantId: string;
    resource: AdvisorResource;
    subject: string | null;
    outcome: AccessOutcome;
    clientIp: string;
    accessedAt: GeneratedTimestamp;
  };
}

export type GrantRow = Selectable<AdvisorTables['advisorGrants']>;
