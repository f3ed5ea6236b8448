import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { waitWithTimeout } from '@/utils/waitWithTimeout';
import type { Services } from '../services';

const REQUEST_TIMEOUT_MS = 10_000;
const REFETCH_ON_MOUNT_AFTER_SECONDS = 5;

interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, string>;
  body?: unknown;
}

export interface ApiError {
  /** HTTP status of the API's own error response. Null when the API did not answer. */
  status: number | null;
}

type ApiResult = { data: unknown } | { error: ApiError };

const NO_RESPONSE_ERROR: ApiError = { status: null };

async function readResponse(response: Response): Promise<ApiResult> {
  if (response.status === 204) return { data: null };
  if (response.ok) return { data: await response.json() };
  // The 404 page of a proxy or captive portal must not count as a missing incident.
  const isApiProblem = response.headers.get('content-type')?.includes('application/problem+json');
  return { error: isApiProblem ? { status: response.status } : NO_RESPONSE_ERROR };
}

// RTK's fetchBaseQuery is not used because it clones and decodes every response twice.
const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { url, method, params, body },
  { extra },
) => {
  const { apiUrl, fetch } = extra as Services;
  const query = params ? `?${new URLSearchParams(params)}` : '';
  const abortController = new AbortController();
  const requestInit: RequestInit = {
    method,
    signal: abortController.signal,
    ...(body !== undefined && {
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }),
  };
  try {
    const result = fetch(`${apiUrl}${url}${query}`, requestInit).then(readResponse);
    return await waitWithTimeout(result, REQUEST_TIMEOUT_MS);
  } catch {
    abortController.abort();
    return { error: NO_RESPONSE_ERROR };
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  catchSchemaFailure: () => NO_RESPONSE_ERROR,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: REFETCH_ON_MOUNT_AFTER_SECONDS,
  endpoints: () => ({}),
});
