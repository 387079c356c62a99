import { createHash, randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import axios, { type AxiosAdapter } from 'axios';

import { type SignInResult, signInWithGoogle } from '@/services/api/accounts-api';
import { type ApiClient, createApiClient } from '@/services/api/api-client';
import { createTestIdToken, getTestLogin } from '@dev/sign-in/test-logins';

import type { RealServer } from '../real-server';
import { Model } from './model';
import { Random } from './random';

const sendHttpRequest = axios.getAdapter('http');
/** A pooled connection that the server closes would be a fault outside the seed's control. */
const HTTP_AGENT = new Agent({ keepAlive: false });
const UNSCHEDULED_TIMEOUT_MS = 300_000;

/** What all phones of one run share: the server, the true time, the random source and the model. */
export class Environment {
  readonly random: Random;
  readonly model = new Model();

  constructor(
    readonly server: RealServer,
    seed: number,
    private time: number,
  ) {
    this.random = new Random(seed);
  }

  readonly getNow = (): Date => new Date(this.time);

  advanceTime(durationMs: number): void {
    this.time += durationMs;
  }

  /** Sends a request with no fault. The development server takes its time from the header. */
  readonly sendRequest: AxiosAdapter = (config) => {
    config.headers.set('X-Simulated-Time', this.getNow().toISOString());
    const overrides = {
      httpAgent: HTTP_AGENT,
      proxy: false,
      timeout: UNSCHEDULED_TIMEOUT_MS,
    } as const;
    return sendHttpRequest({ ...config, ...overrides });
  };

  createClient(token?: string): ApiClient {
    const { server, sendRequest } = this;
    return createApiClient({ apiUrl: server.url, httpAdapter: sendRequest, getToken: () => token });
  }

  signIn(email: string): Promise<SignInResult> {
    const verifier = randomUUID();
    const nonce = createHash('sha256').update(verifier).digest('base64url');
    const idToken = createTestIdToken(getTestLogin(email), nonce);
    return signInWithGoogle(this.createClient(), { idToken, verifier });
  }
}
