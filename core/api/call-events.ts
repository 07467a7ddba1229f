import { createAction } from '@reduxjs/toolkit';
import type { Access } from '@/domain/api/endpoint';
import type { ApiFailure } from '@/domain/api/errors';
import type { Caller } from './tokens';

/** The session reacts to `unauthenticated`, the connection state to a missing reply. */
export const apiCallFailed = createAction<{
  failure: ApiFailure;
  access: Access;
  caller: Caller | null;
}>('api/callFailed');
