import axios from 'axios';
import i18next from 'i18next';

import { reportFailedRequest } from '@/platform/crashReports';
import { recheckReachability } from '@/platform/network';

import { unreachable, unwrap } from './errors';
import { API_ROOT, routeOf, serverUrl } from './server';

const TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 10 * 60_000;

// No path can lead a request, and its credentials, to another host.
const http = axios.create({ allowAbsoluteUrls: false, validateStatus: null });

/** A refused download arrives in the form that was asked for. A phone's Response would read bytes as Latin-1. */
function readEnvelope({ data, config: { responseType } }) {
  if (!responseType) return data;
  const body = responseType === 'arraybuffer' ? new TextDecoder().decode(data) : data;
  return new Response(body).json().catch(() => null);
}

/** One request, without credentials. Resolves to the envelope's data, or to a download's body. */
export async function send({ path, server = serverUrl(), headers, ...config }) {
  const route = routeOf(path);
  const isTransfer = config.responseType || config.data instanceof FormData || config.onUploadProgress;
  const response = await http
    .request({
      baseURL: server + API_ROOT,
      url: route,
      timeout: isTransfer ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS,
      headers: { 'Accept-Language': i18next.language, ...headers },
      ...config,
    })
    .catch((error) => {
      if (axios.isCancel(error)) throw error;
      recheckReachability();
      throw unreachable();
    });

  const { status } = response;
  if (status < 300 && (config.responseType || status === 204)) return response.data;
  const envelope = await readEnvelope(response);
  if (status >= 500) {
    reportFailedRequest({
      method: config.method,
      route: route.split('?')[0].replace(/[^/]*\d[^/]*/g, ':id'),
      status,
      code: envelope?.error?.code,
    });
  }
  return unwrap(envelope, status);
}
