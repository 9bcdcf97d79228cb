import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { fromWireError, KEY_ITEM, processGone, ROUTES } from '../protocol';

/** Read each time, since a link opened in another tab may have brought a newer one. */
export const windowKey = () => localStorage.getItem(KEY_ITEM) ?? '';

export async function askHost<Answer>(route: string, init?: RequestInit): Promise<Answer> {
  const headers = { Authorization: `Bearer ${windowKey()}` };
  const response = await fetch(route, { ...init, headers }).catch(() => {
    throw processGone();
  });
  const answer = await response.json();
  if (!response.ok) throw fromWireError(answer);
  return answer;
}

export async function stage(uri: string): Promise<string> {
  const body = await (await fetch(uri)).blob();
  return askHost(ROUTES.staging, { method: 'POST', body });
}

export function fileUri(name: string): string {
  const signature = bytesToHex(hmac(sha256, utf8ToBytes(windowKey()), utf8ToBytes(name)));
  return `${location.origin}${ROUTES.file}?${new URLSearchParams({ name, signature })}`;
}
