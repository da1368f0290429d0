// The one HTTP client. It carries the access token, renews it when it runs
// out, and rejects only with a Failure.

import { SECOND_MS, type ErrorBody, type Tokens } from '@softpedal/shared';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { Device } from '../device';
import { toFailure, type Failure } from '../helpers/failure';

const TIMEOUT_MS = 20 * SECOND_MS;
const UNREACHABLE: Failure = { code: 'unreachable', status: null };
const UNAUTHORIZED: Failure = { code: 'unauthorized', status: 401 };

export interface Http {
  request<Answer>(config: AxiosRequestConfig): Promise<Answer>;
  /** Saves what a path on the server gives as one of the app's files. */
  download(path: string, fileName: string): Promise<void>;
  tokens(): Promise<Tokens | null>;
  setTokens(tokens: Tokens | null): Promise<void>;
}

function describe(error: unknown): Failure {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return toFailure(error);
  if (!error.response?.status) return UNREACHABLE;
  const { status, data } = error.response;
  // Without our error shape, it is a proxy that answered.
  return {
    status,
    code: data?.error?.code ?? 'unavailable',
    details: data?.error?.details,
  };
}

function authorization(tokens: Tokens | null): Record<string, string> {
  return tokens ? { Authorization: `Bearer ${tokens.accessToken}` } : {};
}

export function createHttp(
  { network, keychain, files }: Device,
  onSignInExpired: () => void
): Http {
  const client = axios.create({
    baseURL: network.serverUrl,
    adapter: network.httpAdapter,
    timeout: TIMEOUT_MS,
  });
  client.interceptors.response.use(null, error =>
    Promise.reject(describe(error))
  );

  let known: Tokens | null | undefined;
  let renewing: Promise<void> | null = null;

  async function tokens(): Promise<Tokens | null> {
    if (known !== undefined) return known;
    // A locked keychain is no reason to sign out, so it counts as an outage.
    const stored = await keychain
      .read()
      .catch(() => Promise.reject(UNREACHABLE));
    known ??= stored;
    return known;
  }

  async function setTokens(next: Tokens | null): Promise<void> {
    known = next;
    await (next ? keychain.write(next) : keychain.clear());
  }

  async function renew(stale: Tokens | null): Promise<void> {
    try {
      if (!stale) throw UNAUTHORIZED;
      const { data } = await client.post<Tokens>('/auth/refresh', {
        refreshToken: stale.refreshToken,
      });
      // The rider may have signed out while the answer was on its way.
      if (known === stale) await setTokens(data);
    } catch (error) {
      if (known === stale && toFailure(error).code === 'unauthorized')
        onSignInExpired();
      throw error;
    }
  }

  async function withToken<Answer>(
    call: (headers: Record<string, string>) => Promise<Answer>
  ): Promise<Answer> {
    const used = await tokens();
    try {
      return await call(authorization(used));
    } catch (error) {
      if (toFailure(error).code !== 'unauthorized') throw error;
    }
    if (known === used) {
      renewing ??= renew(used).finally(() => (renewing = null));
      await renewing;
    }
    return call(authorization(await tokens()));
  }

  return {
    tokens,
    setTokens,
    request: config =>
      withToken(async headers => {
        const { data } = await client.request({
          ...config,
          headers: { ...config.headers, ...headers },
        });
        return data;
      }),
    download: (path, fileName) =>
      withToken(async headers => {
        const status = await files
          .download({ url: network.serverUrl + path, headers }, fileName)
          .catch(() => Promise.reject(UNREACHABLE));
        if (status === 200) return;
        if (status === 401) throw UNAUTHORIZED;
        throw {
          status,
          code: status === 404 ? 'not_found' : 'unavailable',
        } satisfies Failure;
      }),
  };
}
