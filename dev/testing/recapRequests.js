/** Numbers the splits from 1. A number is a full kilometre's seconds; an object is used as is. */
export function createSplits(entries) {
  return entries.map((entry, arrayIndex) => ({
    index: arrayIndex + 1,
    ...(typeof entry === 'number' ? { distanceM: 1000, seconds: entry } : entry),
  }));
}

/** A valid body for POST /recap: 5 km at a goal of 5:00 /km, after one run at 5:06 /km. */
export function createRecapRequest(overrides = {}) {
  return {
    installId: 'V1StGXR8_Z5jdHi6B-myT',
    goalPaceSecPerKm: 300,
    decisiveKm: 4,
    splits: createSplits([286, 297, 301, 318, 296]),
    previousRuns: [{ distanceM: 10_000, movingSeconds: 3060, goalPaceSecPerKm: 310 }],
    ...overrides,
  };
}

/** Posts `body` (an object, or raw text) and resolves to `{ status, headers, body }`. */
export async function postRecap(baseUrl, body = createRecapRequest(), headers = {}) {
  const response = await fetch(`${baseUrl}/recap`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}
