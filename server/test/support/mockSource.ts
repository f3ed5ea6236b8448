import { startLoopbackServer } from './loopbackServer.js';

/** A Burgenland response that lists one active incident of the department Gols for each id. */
export function renderBurgenlandFeed(ids) {
  const operations = ids.map((id) => ({
    id,
    code: 'B1',
    place_of_operation: 'Gols',
    district: 'ND',
    start_time: Math.floor(Date.now() / 1000),
    end_time: 0,
    fire_services: ['FW Gols'],
  }));
  return JSON.stringify({ operations });
}

/** A source on loopback. Assign `handleRequest` or call `setBody` to change its answer. */
export async function startMockSource(initialBody) {
  const source = {
    requestCount: 0,
    setBody(body) {
      source.handleRequest = (_request, response) => response.end(body);
    },
  };
  source.setBody(initialBody);
  const origin = await startLoopbackServer((request, response) => {
    source.requestCount += 1;
    source.handleRequest(request, response);
  });
  source.url = `${origin}/secret-token/feed`;
  return source;
}
