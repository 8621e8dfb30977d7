import { recapResponseSchema } from '../recap/index.js';

const TIMEOUT_MS = 20_000;

async function fetchRecap(baseUrl, request, signal) {
  const response = await fetch(`${baseUrl.replace(/\/+$/, '')}/recap`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(request),
    // Expo's fetch sends cookies by default, and a proxy's cookie would outlive the install id.
    credentials: 'omit',
    signal,
  });
  if (!response.ok) throw new Error(`POST /recap returned status ${response.status}`);
  return recapResponseSchema.parse(await response.json());
}

export function createRecapClient({ baseUrl }) {
  return {
    async requestRecap(request) {
      if (!baseUrl) throw new Error('The recap baseUrl is not set in the build configuration');

      // Aborting is not enough: on Android, Expo's response.json() never settles after an abort.
      const abortController = new AbortController();
      let timerId;
      const timeout = new Promise((_resolve, reject) => {
        timerId = setTimeout(() => {
          reject(new Error(`POST /recap timed out after ${TIMEOUT_MS} ms`));
          abortController.abort();
        }, TIMEOUT_MS);
      });

      try {
        return await Promise.race([fetchRecap(baseUrl, request, abortController.signal), timeout]);
      } finally {
        clearTimeout(timerId);
      }
    },
  };
}
