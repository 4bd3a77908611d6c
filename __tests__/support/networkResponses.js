export const SERVER_ERROR = { status: 500, body: {} };
export const LOGIN_PAGE = { status: 200, body: '<html>Wi-Fi login</html>' };

/**
 * Answers each later request after `delayMs`, with `response` or else with the backend's answer at
 * the time of the request. Without options, it restores the default.
 */
export function setResponse(device, { response, delayMs = 0 } = {}) {
  device.network.respond = async request => {
    const result = response ?? device.backend.handleRequest(request);
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    return result;
  };
}

export const getRequests = (device, path) =>
  device.network.requests.filter(request => request.path === path);

/** Returns the tile keys of each `GET /spots`. */
export const getRequestedTileSets = device =>
  getRequests(device, '/spots').map(({ query }) => query.tiles.split(','));

export function clearRequests(device) {
  device.network.requests.length = 0;
}
