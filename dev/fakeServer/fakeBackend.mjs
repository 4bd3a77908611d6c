import { createErrorResponse } from './errorResponse.mjs';
import { getPlaces } from './placeRoutes.mjs';
import { postReport } from './reportRoutes.mjs';
import { getSpots, getTiles } from './spotRoutes.mjs';

const copyJson = value => JSON.parse(JSON.stringify(value));

/**
 * The API in memory, without a transport or a rate limit. The contract suite in e2e/contract
 * runs against both this and the real server.
 *
 * The returned `spots` and `reports` are the backend's own arrays, for tests to read and modify.
 */
export function createFakeBackend({
  spots: initialSpots,
  places = [],
  getNowMs = Date.now,
}) {
  const spots = copyJson(initialSpots);
  const reports = [];

  function routeRequest({ method, path, query = {}, body }) {
    const route = `${method.toUpperCase()} ${path}`;
    switch (route) {
      case 'GET /spots':
        return getSpots(spots, query);
      case 'GET /tiles':
        return getTiles(spots);
      case 'GET /places':
        return getPlaces(places, query);
      case 'GET /health':
        return { status: 200, body: { status: 'ok' } };
      case 'POST /reports':
        return postReport({ spots, reports }, body, getNowMs());
      default:
        return createErrorResponse(404, `Cannot ${route}`);
    }
  }

  return {
    handleRequest: request => copyJson(routeRequest(request)),
    spots,
    reports,
  };
}
