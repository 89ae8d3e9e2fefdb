import { errorResponseSchema, type FieldErrors } from '@sumbi/models/api';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { z } from 'zod';

const REQUEST_TIMEOUT_MS = 20_000;

/**
 * A failed request. `code` is one of the API's error codes, `networkError` if no
 * response arrived, or `invalidResponse` if the response is not from the API (a captive portal, a proxy).
 */
export class RequestError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
    readonly fields?: FieldErrors,
  ) {
    super(message);
    this.name = 'RequestError';
  }
}

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: unknown;
  headers?: Record<string, string>;
}

function parseResponse<Body>(
  schema: z.ZodType<Body>,
  response: AxiosResponse,
): Body {
  const result = schema.safeParse(response.data);
  if (!result.success) {
    throw new RequestError(
      'invalidResponse',
      `The body of a response with status ${response.status} does not match its schema.`,
      response.status,
    );
  }
  return result.data;
}

/** Every method rejects with a `RequestError`. */
export function createApiClient(httpClient: AxiosInstance) {
  let token: string | undefined;
  let unauthorizedListener: ((error: RequestError) => void) | undefined;

  async function fetchResponse({
    method,
    path,
    body,
    headers,
  }: ApiRequest): Promise<AxiosResponse> {
    const requestToken = token;
    const response = await httpClient
      .request({
        method,
        url: path,
        data: body,
        headers: { Authorization: token && `Bearer ${token}`, ...headers },
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: null,
      })
      .catch((error: Error) => {
        throw new RequestError('networkError', error.message);
      });
    if (response.status >= 400) {
      const { code, message, fields } = parseResponse(
        errorResponseSchema,
        response,
      ).error;
      const error = new RequestError(code, message, response.status, fields);
      // A late response to an earlier token must not invalidate the current one.
      if (response.status === 401 && token && token === requestToken) {
        unauthorizedListener?.(error);
      }
      throw error;
    }
    return response;
  }

  return {
    /** Sets the bearer token of later requests. Undefined means a guest. */
    setToken(newToken: string | undefined): void {
      token = newToken;
    },

    /** Sets the function to call when the server rejects the current token, on any request. */
    setUnauthorizedListener(listener: (error: RequestError) => void): void {
      unauthorizedListener = listener;
    },

    /** Sends a write whose response body the caller does not need. */
    async sendCommand(request: ApiRequest): Promise<void> {
      const response = await fetchResponse(request);
      // A captive portal's page has status 200 and must not count as an acknowledgement.
      if (response.status !== 204) {
        parseResponse(z.object(), response);
      }
    },

    /** Returns the URL and headers of `path`, for a native module that sends its own requests. */
    getResource(path: string): {
      uri: string;
      headers: Record<string, string>;
    } {
      return {
        uri: httpClient.getUri({ url: path }),
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      };
    },

    async sendRequest<Body>(
      request: ApiRequest,
      schema: z.ZodType<Body>,
    ): Promise<Body> {
      return parseResponse(schema, await fetchResponse(request));
    },

    /** Resolves to undefined if the resource still has `etag`. */
    async fetchIfModified<Body>(
      path: string,
      schema: z.ZodType<Body>,
      etag: string | undefined,
    ): Promise<{ body: Body; etag: string | undefined } | undefined> {
      const response = await fetchResponse({
        method: 'GET',
        path,
        headers: etag ? { 'If-None-Match': etag } : {},
      });
      return response.status === 304
        ? undefined
        : {
            body: parseResponse(schema, response),
            etag: response.headers.etag,
          };
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
