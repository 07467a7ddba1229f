import type { ValidationError } from 'yup';
import type { CartTicket, Offer } from '@/domain/cart';
import { getTranslator } from '@/locales';
import {
  createPersonaliseSchema,
  getDefaultValues,
  type PersonaliseValues,
  toLineHolders,
} from './personalise-form';

const schema = createPersonaliseSchema(getTranslator('en'));

function createTicket(
  lineId: string,
  requiresName = false,
  name: string | null = null,
): CartTicket {
  return {
    lineId,
    offer: { requiresName } as Offer,
    seat: null,
    holder: name ? { name, email: null } : null,
  };
}

function createValues(
  holders: Partial<PersonaliseValues['holders'][number]>[],
  isSameForAll = false,
): PersonaliseValues {
  return {
    isSameForAll,
    holders: holders.map((holder) => ({ name: '', email: '', requiresName: false, ...holder })),
  };
}

function listErrors(values: PersonaliseValues): Promise<string[]> {
  return schema.validate(values, { abortEarly: false }).then(
    () => [],
    (error: ValidationError) => error.inner.map(({ path, message }) => `${path}: ${message}`),
  );
}

describe('createPersonaliseSchema', () => {
  it('requires a name only where the category does', async () => {
    const values = createValues([{}, { name: '  ', requiresName: true }]);

    expect(await listErrors(values)).toEqual(['holders[1].name: This ticket needs a name.']);
  });

  it.each(['anna', 'anna@', 'anna@example', 'anna müller@example.de'])(
    'refuses the e-mail %p',
    async (email) => {
      expect(await listErrors(createValues([{ email }]))).toEqual([
        'holders[0].email: Enter a valid e-mail address.',
      ]);
    },
  );

  it('refuses a name of more than 200 characters', async () => {
    expect(await listErrors(createValues([{ name: 'x'.repeat(201) }]))).toEqual([
      'holders[0].name: Use at most 200 characters.',
    ]);
  });

  it('tidies pasted text', async () => {
    const values = createValues([{ name: ' Anna\t von der\nHeide ', email: ' anna@example.de ' }]);

    expect((await schema.validate(values)).holders[0]).toMatchObject({
      name: 'Anna von der Heide',
      email: 'anna@example.de',
    });
  });

  it('ignores the hidden fields when one holder is for all', async () => {
    expect(
      await listErrors(createValues([{ name: 'Anna' }, { email: 'x', requiresName: true }], true)),
    ).toEqual([]);
  });

  it('requires the shared name if any ticket needs one', async () => {
    expect(await listErrors(createValues([{ name: ' ' }, { requiresName: true }], true))).toEqual([
      'holders[0].name: This ticket needs a name.',
    ]);
  });
});

describe('toLineHolders', () => {
  const tickets = [createTicket('adult'), createTicket('adult'), createTicket('child')];

  it('groups the holders by line, with null for an empty field', () => {
    const values = createValues([{ name: 'Anna' }, {}, { email: 'ben@example.de' }]);

    expect(toLineHolders(tickets, values)).toEqual({
      adult: [
        { name: 'Anna', email: null },
        { name: null, email: null },
      ],
      child: [{ name: null, email: 'ben@example.de' }],
    });
  });

  it('gives every ticket the shared holder', () => {
    const anna = { name: 'Anna', email: null };

    expect(toLineHolders(tickets, createValues([{ name: 'Anna' }], true))).toEqual({
      adult: [anna, anna],
      child: [anna],
    });
  });
});

describe('getDefaultValues', () => {
  it('reopens equal holders as "same for all"', () => {
    const tickets = [createTicket('adult', false, 'Anna'), createTicket('child', false, 'Anna')];

    expect(getDefaultValues(tickets).isSameForAll).toBe(true);
  });
});
