import { ApiError, type ErrorCode } from '@/domain/api/errors';
import { abortOrderEndpoint, submitOrderEndpoint } from '@/domain/api/orders';
import type { ScriptedRegister } from './scripted-register';

export function listSubmissions({ api }: ScriptedRegister) {
  return api.getInputs(submitOrderEndpoint).map(({ body }) => body);
}

export function listAbortedIds({ api }: ScriptedRegister): string[] {
  return api.getInputs(abortOrderEndpoint).map(({ params }) => params.id);
}

export function refuseOrders({ api }: ScriptedRegister, code: ErrorCode): void {
  api.setHandler(submitOrderEndpoint, () => Promise.reject(new ApiError(code, 'Refused')));
}
