import type { Generated } from 'kysely';
import type { Right } from '@/domain/rights';
import type { GeneratedTimestamp, Json, NullableTimestamp } from '../database/columns';

interface OrganisationsTable {
  id: Generated<string>;
  name: string;
  loginEmail: string;
  passwordHash: string;
  timeZone: string;
  street: string | null;
  postalCode: string | null;
  city: string | null;
  taxNumber: string | null;
  vatId: string | null;
  venueName: string | null;
  venueStreet: string | null;
  venuePostalCode: string | null;
  venueCity: string | null;
  createdAt: GeneratedTimestamp;
}

interface DevicesTable {
  id: Generated<string>;
  organisationId: string;
  installationId: string;
  name: string;
  tokenHash: Buffer | null;
  createdAt: GeneratedTimestamp;
}

interface RegistersTable {
  id: Generated<string>;
  organisationId: string;
  name: string;
  createdAt: GeneratedTimestamp;
}

interface RegisterBindingsTable {
  id: Generated<string>;
  organisationId: string;
  registerId: string;
  deviceId: string;
  bindingIndex: number;
  numberPrefix: string;
  createdAt: GeneratedTimestamp;
  endedAt: NullableTimestamp;
}

interface CashiersTable {
  id: Generated<string>;
  organisationId: string;
  name: string;
  rights: Right[];
  isActive: Generated<boolean>;
  pinHash: string;
  pinVersion: Generated<number>;
  failedAttemptCount: Generated<number>;
  lockedUntil: NullableTimestamp;
  createdAt: GeneratedTimestamp;
}

interface CashierSessionsTable {
  tokenHash: Buffer;
  deviceId: string;
  cashierId: string;
  createdAt: GeneratedTimestamp;
}

interface LoginAttemptsTable {
  key: string;
  points: number;
  /** Unix milliseconds. */
  expire: number | null;
}

interface AuditLogTable {
  id: Generated<number>;
  organisationId: string;
  cashierId: string | null;
  cashierName: string | null;
  action: string;
  details: Json<Record<string, unknown>>;
  createdAt: GeneratedTimestamp;
}

export interface AccountTables {
  organisations: OrganisationsTable;
  devices: DevicesTable;
  registers: RegistersTable;
  registerBindings: RegisterBindingsTable;
  cashiers: CashiersTable;
  cashierSessions: CashierSessionsTable;
  loginAttempts: LoginAttemptsTable;
  auditLog: AuditLogTable;
}
