/** Builds a valid request for any endpoint from its schemas. */
import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { sample } from 'openapi-sampler';
import { z } from 'zod';
import type { ApiDevice } from '@/dev/backend/api-device';
import { buildOrder, buildPaidOrder, type CatalogueItem } from '@/dev/seed/orders';
import type { Endpoint } from '@/domain/api/endpoint';
import { getRouteName } from './registered-routes';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export type SampleInput = Partial<Record<'params' | 'query' | 'body', Record<string, unknown>>>;

export interface SampleCaller {
  device: ApiDevice;
  item: CatalogueItem;
}

const ADDRESS = { street: 'Markt 2', postalCode: '04109', city: 'Leipzig' };

/** Values by field name, for rules that JSON Schema cannot express. */
const FIELD_VALUES: Record<string, unknown> = {
  address: ADDRESS,
  email: 'anna@example.org',
  password: '000000',
  pin: '1234',
  taxNumber: null,
  vatId: 'DE123456788',
  venueAddress: ADDRESS,
};

/** Values by route, for rules of one route. */
const OVERRIDES: Record<string, (caller: SampleCaller, input: SampleInput) => SampleInput> = {
  'POST /advisor-grants': () => ({ body: { expiresAt: addDays(new Date(), 1).toISOString() } }),
  'POST /cashiers': () => ({ body: { name: `Cashier ${Math.random()}` } }),
  'GET /orders': () => ({ query: { cursor: undefined } }),
  'POST /orders': ({ device, item }) => ({ body: buildPaidOrder(device, buildOrder(item, 1)) }),
  'POST /orders/:id/abort': (_caller, { params }) => ({ body: { id: params?.id } }),
  'POST /day-closes': () => ({ body: { denominations: [] } }),
};

export function findIds(value: unknown): string[] {
  return [...new Set(JSON.stringify(value).match(UUID_PATTERN))];
}

export function replaceId(input: SampleInput, oldId: string, newId: string): SampleInput {
  return JSON.parse(JSON.stringify(input).replaceAll(oldId, newId));
}

function generatePart(schema: z.ZodType): Record<string, unknown> {
  const jsonSchema = z.toJSONSchema(schema, { io: 'input' });
  const json = JSON.stringify(sample(jsonSchema as never, { enablePatterns: true } as never));
  return JSON.parse(
    json.replace(UUID_PATTERN, () => randomUUID()),
    (name, value) => (name in FIELD_VALUES ? FIELD_VALUES[name] : value),
  );
}

/** Its ids are the caller's own or new. Throws if the result does not pass the schemas. */
export function buildSampleInput(endpoint: Endpoint, caller: SampleCaller): SampleInput {
  const name = getRouteName(endpoint);
  const input: SampleInput = {};
  for (const part of ['params', 'query', 'body'] as const) {
    const schema = endpoint[part];
    if (!schema) continue;
    const value = generatePart(schema);
    if ('origin' in value) value.origin = caller.device.createOrigin();
    input[part] = { ...value, ...OVERRIDES[name]?.(caller, input)[part] };
    const { error } = schema.safeParse(input[part]);
    if (error)
      throw new Error(
        `${name} needs an entry in FIELD_VALUES or OVERRIDES:\n${z.prettifyError(error)}`,
      );
  }
  return input;
}
