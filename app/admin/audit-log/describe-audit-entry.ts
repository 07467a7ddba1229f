import { z } from 'zod';
import type { AuditEntry } from '@/domain/api/administration';
import { rightSchema } from '@/domain/api/fields';
import type { Right } from '@/domain/rights';
import type { Translator } from '@/locales';

const shownDetailsSchema = z
  .object({
    name: z.string(),
    previousName: z.string(),
    reason: z.string(),
    addedRights: z.array(rightSchema),
    removedRights: z.array(rightSchema),
  })
  .partial()
  .catch({});

/** Returns the entry's title and one line for each detail that a manager can read. */
export function describeAuditEntry(
  t: Translator,
  { action, details }: AuditEntry,
): { title: string; lines: string[] } {
  const { name, previousName, reason, addedRights, removedRights } =
    shownDetailsSchema.parse(details);
  const describeRights = (change: 'granted' | 'withdrawn', rights: Right[] = []): string[] => {
    const names = rights.map((right) => t(`accounts.rights.${right}.title`)).join(', ');
    return names ? [t(`accounts.auditLog.${change}`, { names })] : [];
  };
  const lines = [
    previousName ? `${previousName} → ${name}` : name,
    ...describeRights('granted', addedRights),
    ...describeRights('withdrawn', removedRights),
    reason,
  ];
  return {
    // A newer server can log an action that this version has no text for.
    title: t(`accounts.auditLog.actions.${action}`, { defaultValue: action.replaceAll('_', ' ') }),
    lines: lines.filter((line) => line !== undefined),
  };
}
