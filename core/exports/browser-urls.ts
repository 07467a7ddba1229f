/** Short-lived addresses for the system browser. Request one directly before opening it. */
import { callApi } from '@/core/api/call-api';
import type { AppThunk } from '@/core/thunk';
import { startDatevLinkEndpoint } from '@/domain/api/accounting';
import { ApiError } from '@/domain/api/errors';
import { getExportEndpoint } from '@/domain/api/exports';

export function requestDownloadUrl(id: string): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const { fileUrl } = await dispatch(callApi(getExportEndpoint, { params: { id } }));
    if (!fileUrl) throw new ApiError('not_found', `Export ${id} has no file`);
    return fileUrl;
  };
}

export function requestDatevSignInUrl(): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { language }) => {
    const response = await dispatch(callApi(startDatevLinkEndpoint, { body: { language } }));
    return response.authorizeUrl;
  };
}
