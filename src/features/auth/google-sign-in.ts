import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';

import { parseObject } from '@/local-db/json-store';
import type { Services } from '@/services/services';

const GOOGLE_AUTHORIZATION_URL = 'https://accounts.google.com/o/oauth2/v2/auth';
const RETURN_URL = 'salpat://auth-callback';
/** Stored, because Android may stop the app while the browser is open. */
const REQUEST_KEY = 'sign-in-request';

interface SignInRequest {
  verifier: string;
  state: string;
}

export interface CallbackParameters {
  id_token?: string;
  state?: string;
}

/** Opens Google. Resolves with null when the browser closed without returning to the app. */
export async function openGoogleSignIn(services: Services): Promise<CallbackParameters | null> {
  const request: SignInRequest = {
    verifier: bytesToHex(services.getRandomBytes(32)),
    state: bytesToHex(services.getRandomBytes(16)),
  };
  await services.secrets.setSecret(REQUEST_KEY, JSON.stringify(request));
  const query = new URLSearchParams({
    client_id: services.config.googleClientId,
    redirect_uri: `${services.config.apiUrl}/auth/google/callback`,
    response_type: 'id_token',
    scope: 'openid email profile',
    prompt: 'select_account',
    nonce: encodeBase64Url(sha256(utf8ToBytes(request.verifier))),
    state: request.state,
  });
  const url = `${GOOGLE_AUTHORIZATION_URL}?${query.toString()}`;
  const returnedUrl = await services.authBrowser.openAuthSession(url, RETURN_URL);
  return returnedUrl === null ? null : Object.fromEntries(new URL(returnedUrl).searchParams);
}

/** Returns the verifier of the request that `state` answers, once; otherwise null. */
export async function consumeVerifier(
  { secrets }: Services,
  state: string | undefined,
): Promise<string | null> {
  const request = parseObject<SignInRequest>((await secrets.getSecret(REQUEST_KEY)) ?? undefined);
  if (request === undefined || request.state !== state) return null;
  await secrets.deleteSecret(REQUEST_KEY);
  return request.verifier;
}

function encodeBase64Url(bytes: Uint8Array): string {
  return fromByteArray(bytes).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}
