/** Puts ids from each of another organisation's tables into each id field, one field at a time. */
import { randomUUID } from 'node:crypto';
import type { Endpoint } from '@/domain/api/endpoint';
import {
  buildSampleInput,
  findIds,
  replaceId,
  type SampleCaller,
  type SampleInput,
} from './sample-inputs';

const MAX_REPORTED_FAULTS = 3;

/** Each function returns descriptions of the requests that were answered wrongly. */
export interface IsolationProbe {
  /** For reads, and for fields that must name an existing record. */
  findReferenceFaults(endpoint: Endpoint): Promise<string[]>;
  /** For fields of a write that accept an unknown id, such as the id of a new record. */
  findFreeFieldFaults(endpoint: Endpoint): Promise<string[]>;
}

interface Exchange {
  input: SampleInput;
  status: number;
  body: unknown;
}

export function createIsolationProbe(
  caller: SampleCaller,
  foreignIdsByTable: string[][],
): IsolationProbe {
  const foreignIds = new Set(foreignIdsByTable.flat());
  const sampledIds = new Set(
    foreignIdsByTable.flatMap((ids) => [...ids.slice(0, 1), ...ids.slice(-1)]),
  );
  // The caller's own new records can have these ids, and later replies can list them.
  const acceptedIds = new Set<string>();

  function sendRequest(endpoint: Endpoint, input: SampleInput): Promise<Exchange> {
    return caller.device.call(endpoint, input).then(
      (body) => ({ input, status: 200, body }),
      ({ status, message, details }) => ({ input, status, body: { message, details } }),
    );
  }

  function sendWithId(endpoint: Endpoint, fieldIndex: number, id: string): Promise<Exchange> {
    const input = buildSampleInput(endpoint, caller);
    return sendRequest(endpoint, replaceId(input, findIds(input)[fieldIndex], id));
  }

  function describeFault(exchange: Exchange, mustRefuse: boolean): string[] {
    const { input, status, body } = exchange;
    const knownIds = new Set([...findIds(input), ...acceptedIds]);
    const isLeaking = findIds(body).some((id) => foreignIds.has(id) && !knownIds.has(id));
    const isFaulty = isLeaking || status === 500 || (mustRefuse && status === 200);
    return isFaulty ? [JSON.stringify(exchange)] : [];
  }

  async function probeFields(
    endpoint: Endpoint,
    fieldKind: 'reference' | 'free',
  ): Promise<string[]> {
    const faults = [];
    for (const fieldIndex of findIds(buildSampleInput(endpoint, caller)).keys()) {
      const mustRefuse = (await sendWithId(endpoint, fieldIndex, randomUUID())).status !== 200;
      const isReference = mustRefuse || endpoint.method === 'GET';
      if (isReference !== (fieldKind === 'reference')) continue;
      for (const id of sampledIds) {
        const exchange = await sendWithId(endpoint, fieldIndex, id);
        faults.push(...describeFault(exchange, mustRefuse));
        if (!isReference && exchange.status === 200) acceptedIds.add(id);
      }
    }
    return faults.slice(0, MAX_REPORTED_FAULTS);
  }

  return {
    async findReferenceFaults(endpoint) {
      const faults = await probeFields(endpoint, 'reference');
      if (endpoint.method !== 'GET') return faults;
      const ownRead = await sendRequest(endpoint, buildSampleInput(endpoint, caller));
      return [...faults, ...describeFault(ownRead, false)];
    },
    findFreeFieldFaults: (endpoint) => probeFields(endpoint, 'free'),
  };
}
