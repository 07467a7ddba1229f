import { array, boolean, object, type ObjectSchema, string } from 'yup';
import type { CartTicket, TicketHolder } from '@/domain/cart';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { isValidEmail, normalizeHolderName } from '@/domain/ticket-holder';
import type { Translator } from '@/locales';

interface HolderValues {
  name: string;
  email: string;
  requiresName: boolean;
}

export interface PersonaliseValues {
  /** If set, the first holder applies to every ticket. */
  isSameForAll: boolean;
  /** By ticket, in cart order. */
  holders: HolderValues[];
}

export function getDefaultValues(tickets: readonly CartTicket[]): PersonaliseValues {
  const holders = tickets.map(({ holder, offer }) => ({
    name: holder?.name ?? '',
    email: holder?.email ?? '',
    requiresName: offer.requiresName,
  }));
  const [first] = holders;
  const isSameForAll =
    holders.length > 1 &&
    Boolean(first?.name) &&
    holders.every(({ name, email }) => name === first?.name && email === first.email);
  return { isSameForAll, holders };
}

/** The other holders' fields are hidden, so what they contain must not block saving. */
function getSharedHolder(holders: HolderValues[]): HolderValues[] {
  const requiresName = holders.some((holder) => holder.requiresName);
  return holders.slice(0, 1).map((holder) => ({ ...holder, requiresName }));
}

export function createPersonaliseSchema(t: Translator): ObjectSchema<PersonaliseValues> {
  const holderSchema = object({
    requiresName: boolean().defined(),
    name: string()
      .defined()
      .transform(normalizeHolderName)
      .max(MAX_TEXT_LENGTH, t('common.validation.tooLong', { maxLength: MAX_TEXT_LENGTH }))
      .when('requiresName', {
        is: true,
        then: (schema) => schema.required(t('seats.personalise.nameMissing')),
      }),
    email: string()
      .defined()
      .trim()
      .test('email', t('common.validation.email'), (email) => !email || isValidEmail(email)),
  });
  return object({
    isSameForAll: boolean().defined(),
    holders: array(holderSchema)
      .defined()
      .when('isSameForAll', {
        is: true,
        then: (schema) => schema.transform(getSharedHolder),
      }),
  });
}

/** Groups validated `values` by cart line id. */
export function toLineHolders(
  tickets: readonly CartTicket[],
  { isSameForAll, holders }: PersonaliseValues,
): Record<string, TicketHolder[]> {
  const holdersByLineId: Record<string, TicketHolder[]> = {};
  tickets.forEach(({ lineId }, index) => {
    const holder = holders[isSameForAll ? 0 : index];
    (holdersByLineId[lineId] ??= []).push({
      name: holder?.name || null,
      email: holder?.email || null,
    });
  });
  return holdersByLineId;
}
