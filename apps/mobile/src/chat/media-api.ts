import { bytesToJson } from '@homeport/crypto';
import { MEDIA_CONTENT_TYPE, MINUTE_MS, type MediaKind } from '@homeport/shared';
import type { AxiosResponseHeaders } from 'axios';
import { z } from 'zod';
import type { Api } from '../api/api';

const TIMEOUT_MS = 2 * MINUTE_MS;

export interface MediaAddress {
  circleId: string;
  id: string;
}

function urlOf({ circleId, id }: MediaAddress): string {
  return `/v1/circles/${circleId}/media/${id}`;
}

export async function uploadMedia(
  api: Api,
  address: MediaAddress,
  kind: MediaKind,
  sealed: Uint8Array,
): Promise<void> {
  await api.request({
    method: 'put',
    url: urlOf(address),
    params: { kind },
    // Android sends no bytes without a content type.
    headers: { 'Content-Type': MEDIA_CONTENT_TYPE },
    // Given a view, axios would send the whole buffer behind it.
    data: new Uint8Array(sealed).buffer,
    timeout: TIMEOUT_MS,
  });
}

export async function downloadMedia(api: Api, address: MediaAddress): Promise<Uint8Array> {
  const reply = await api.request({
    url: urlOf(address),
    responseType: 'arraybuffer',
    transformResponse: bytesOrRefusal,
    timeout: TIMEOUT_MS,
  });
  return z.instanceof(Uint8Array).parse(reply);
}

/** Asked for bytes, axios hands over a refusal as bytes too. */
function bytesOrRefusal(data: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const bytes = new Uint8Array(data);
  return headers.has('content-type', /json/) ? bytesToJson(bytes) : bytes;
}
