import { LIMITS } from '@whiteboard/contract';
import type { Transport } from './http';

/**
 * Sends a form and reports the share that has left the device, which `fetch` cannot do.
 * A slow upload may go on; one that has stood still for the usual timeout is given up.
 */
export function uploadTransport(form: FormData, onProgress: (share: number) => void): Transport {
  return ({ url, method, headers, signal }) =>
    new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      const abort = (): void => request.abort();
      let stall = setTimeout(abort, LIMITS.appTimeoutMs);

      request.open(method, url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => {
        clearTimeout(stall);
        stall = setTimeout(abort, LIMITS.appTimeoutMs);
        if (total > 0) onProgress(loaded / total);
      };
      request.onloadend = () => {
        clearTimeout(stall);
        signal.removeEventListener('abort', abort);
        if (request.status === 0) reject(new Error('The upload did not finish'));
        else resolve({ status: request.status, text: request.responseText });
      };
      signal.addEventListener('abort', abort);
      request.send(form);
    });
}
