export const GRANT_STATES = ['active', 'expired', 'revoked'] as const;
export const ADVISOR_RESOURCES = ['archive', 'closings', 'cash_book', 'download'] as const;
export const ACCESS_OUTCOMES = ['served', 'not_found', 'expired', 'revoked'] as const;

export const MAX_GRANT_DAY_COUNT = 366;

export type GrantState = (typeof GRANT_STATES)[number];
export type AdvisorResource = (typeof ADVISOR_RESOURCES)[number];
export type AccessOutcome = (typeof ACCESS_OUTCOMES)[number];

export function getGrantState(
  { expiresAt, revokedAt }: { expiresAt: Date; revokedAt: Date | null },
  now: Date,
): GrantState {
  if (revokedAt) return 'revoked';
  return expiresAt > now ? 'active' : 'expired';
}
