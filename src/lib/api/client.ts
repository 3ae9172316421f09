import { create, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { OFFLINE_MESSAGE } from '@/constants/messages';
import { AppError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

interface Credentials {
  token: string;
  onUnauthorized(): void;
}

function createOfflineError(): AppError {
  return new AppError('offline', OFFLINE_MESSAGE);
}

function createResponseError({ data, headers, status }: AxiosResponse): AppError {
  // An error that is not JSON comes from a proxy or captive portal: the API was not reached.
  if (!String(headers['content-type']).includes('json')) return createOfflineError();
  const body = data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
  return body?.code ? new AppError(body.code, body.message, status) : createOfflineError();
}

/** A client is bound to one token, so queued work is never sent as another account. */
export function createApiClient(baseURL: string, credentials?: Credentials) {
  const http = create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
    validateStatus: null,
  });

  /** Rejects with an `AppError`, or with axios's cancellation error when `config.signal` aborts. */
  async function request<Body>(config: AxiosRequestConfig): Promise<Body> {
    const response = await http.request<Body>(config).catch((error: unknown) => {
      throw isCancel(error) ? error : createOfflineError();
    });
    if (response.status < 300) return response.data;
    const error = createResponseError(response);
    if (error.code === 'unauthorized') credentials?.onUnauthorized();
    throw error;
  }

  return {
    request,
    get: <Body>(url: string, params?: object) => request<Body>({ url, params }),
    post: <Body>(url: string, data: object = {}) => request<Body>({ method: 'POST', url, data }),
    patch: <Body>(url: string, data: object) => request<Body>({ method: 'PATCH', url, data }),
    delete: <Body>(url: string) => request<Body>({ method: 'DELETE', url }),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
