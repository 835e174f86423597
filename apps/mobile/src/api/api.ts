import { signRegistration } from '@homeport/crypto';
import { ChallengeReply, isRefusal, TokenReply } from '@homeport/shared';
import type { AxiosRequestConfig } from 'axios';
import type { Keyring } from '../circles/keyring';
import type { Base } from '../core/base';
import { OfflineError } from '../core/errors';
import { createHttp, type Http } from './http';

/** The server over HTTP. The caller parses each reply with its shared shape. */
export interface Api {
  get(url: string, params?: object): Promise<unknown>;
  post(url: string, data: object): Promise<unknown>;
  request: Http;
  /** For the routes that must not know who is asking. */
  anonymously: Http;
  /** The device's token, registering first if it has none. */
  token(): Promise<string>;
  /** After a 401. The next call registers again. */
  discardToken(refused: string): void;
}

export function createApi({ ports, stores, standby }: Base, keyring: Keyring): Api {
  const http = createHttp(ports.network);
  const session = stores.saved<{ token?: string }>('session', {});
  let registering: Promise<string> | undefined;

  async function register(): Promise<string> {
    const post = (url: string, data: object): Promise<unknown> =>
      http({ method: 'post', url, data });
    const { challenge } = ChallengeReply.parse(await post('/v1/challenges', {}));
    const registration = signRegistration(ports.primitives, keyring.device(), challenge);
    const { token } = TokenReply.parse(await post('/v1/devices', registration));
    session.setState({ token });
    return token;
  }

  async function token(): Promise<string> {
    if (standby.getState().isOn) throw new OfflineError();
    const known = session.getState().token;
    if (known) return known;
    // Each registration voids the token before it, so callers share one.
    registering ??= register().finally(() => (registering = undefined));
    return registering;
  }

  function discardToken(refused: string): void {
    if (session.getState().token === refused) session.setState({ token: undefined });
  }

  function send(config: AxiosRequestConfig, bearer: string): Promise<unknown> {
    return http({ ...config, headers: { ...config.headers, Authorization: `Bearer ${bearer}` } });
  }

  async function request(config: AxiosRequestConfig): Promise<unknown> {
    const bearer = await token();
    try {
      return await send(config, bearer);
    } catch (error) {
      if (!isRefusal(error, 'unauthorized')) throw error;
      discardToken(bearer);
      return send(config, await token());
    }
  }

  return {
    get: (url, params) => request({ method: 'get', url, params }),
    post: (url, data) => request({ method: 'post', url, data }),
    request,
    anonymously: http,
    token,
    discardToken,
  };
}
