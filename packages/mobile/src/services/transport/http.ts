// The one HTTP client. It carries the access token, renews it when it runs
// out, and turns the server's refusals into Failures.

import { SECOND_MS, type ErrorBody, type Tokens } from '@softpedal/shared';
import axios, {
  isAxiosError,
  type AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { Device } from '../../device';
import { toFailure, type Failure } from '../../helpers/failure';

const TIMEOUT_MS = 20 * SECOND_MS;
const UNREACHABLE: Failure = { code: 'unreachable', status: null };
const NOT_WRITTEN: Failure = { code: 'not_written', status: null };
const UNAVAILABLE: Failure = { code: 'unavailable', status: 503 };
const UNAUTHORIZED: Failure = { code: 'unauthorized', status: 401 };

export interface Http {
  request<Answer>(config: AxiosRequestConfig): Promise<Answer>;
  /** Saves what a path on the server gives as one of the app's files. */
  download(path: string, fileName: string): Promise<void>;
  tokens(): Promise<Tokens | null>;
  setTokens(tokens: Tokens | null): Promise<void>;
}

function describe(error: AxiosError<Partial<ErrorBody> | null>): Failure {
  if (!error.response?.status) return UNREACHABLE;
  const { status, data } = error.response;
  if (data?.error?.code)
    return { status, code: data.error.code, details: data.error.details };
  // A proxy answered. Only its size limit is a verdict on the call itself.
  return status === 413 ? { status, code: 'too_large' } : UNAVAILABLE;
}

/** A Wi-Fi portal or a maintenance page says 200 too, but not in JSON. */
function requireJson(response: AxiosResponse): AxiosResponse {
  if (response.data && typeof response.data === 'string') throw UNREACHABLE;
  return response;
}

function authorization(tokens: Tokens | null): Record<string, string> {
  return tokens ? { Authorization: `Bearer ${tokens.accessToken}` } : {};
}

export function createHttp(
  { network, keychain, files, log }: Device,
  onSignInEnded: (refusal: Failure) => void
): Http {
  const client = axios.create({
    baseURL: network.serverUrl,
    adapter: network.httpAdapter,
    timeout: TIMEOUT_MS,
  });
  client.interceptors.response.use(requireJson, error =>
    Promise.reject(isAxiosError(error) ? describe(error) : error)
  );

  let known: Tokens | null | undefined;
  let renewing: Promise<void> | null = null;
  let signOuts = 0;

  async function tokens(): Promise<Tokens | null> {
    if (known !== undefined) return known;
    // A locked keychain is no reason to sign out, so it counts as an outage.
    const stored = await keychain.read().catch(error => {
      log.error('read the keychain', error);
      throw UNREACHABLE;
    });
    if (known === undefined) known = stored;
    return known;
  }

  async function setTokens(next: Tokens | null): Promise<void> {
    known = next;
    if (!next) signOuts += 1;
    await (next ? keychain.write(next) : keychain.clear());
  }

  async function renew(stale: Tokens | null): Promise<void> {
    try {
      if (!stale) throw UNAUTHORIZED;
      const { data } = await client.post<Tokens>('/auth/refresh', {
        refreshToken: stale.refreshToken,
      });
      // The rider may have signed out while the answer was on its way.
      if (known !== stale) return;
      // On a full disk they still work from memory.
      await setTokens(data).catch(log.errorIn('write the keychain'));
    } catch (error) {
      const failure = toFailure(error);
      if (known === stale && failure.code === 'unauthorized')
        onSignInEnded(failure);
      throw error;
    }
  }

  async function withToken<Answer>(
    call: (headers: Record<string, string>) => Promise<Answer>
  ): Promise<Answer> {
    const signOutsBefore = signOuts;
    /** A call must not go out as, or bring its answer to, the next account. */
    async function callAs(bearer: Tokens | null): Promise<Answer> {
      if (signOuts !== signOutsBefore) throw UNREACHABLE;
      const answer = await call(authorization(bearer));
      if (signOuts !== signOutsBefore) throw UNREACHABLE;
      return answer;
    }

    const used = await tokens();
    try {
      return await callAs(used);
    } catch (error) {
      if (toFailure(error).code !== 'unauthorized') throw error;
    }
    if (known === used) {
      renewing ??= renew(used).finally(() => (renewing = null));
      await renewing;
    }
    return callAs(await tokens());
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
          .catch(error => {
            log.error('write a download', error);
            throw NOT_WRITTEN;
          });
        if (status === null) throw UNREACHABLE;
        if (status === 200) return;
        if (status === 401) throw UNAUTHORIZED;
        throw {
          status,
          code: status === 404 ? 'not_found' : 'unavailable',
        } satisfies Failure;
      }).catch(async failure => {
        // It may have arrived after a sign-out.
        await files.remove(fileName);
        throw failure;
      }),
  };
}
