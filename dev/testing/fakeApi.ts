import axios, {AxiosError} from 'axios';

class FakeResponse {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

export const NETWORK_FAILURE = Symbol('NETWORK_FAILURE');

export function buildErrorResponse(status, code, message = code, details = undefined) {
  return new FakeResponse(status, {code, message, details});
}

export function buildPage(items, nextCursor = null) {
  return {items, nextCursor};
}

/**
 * Answers the app's requests in Jest, as axios's adapter. `routes` maps `'GET /path'` to a body, a
 * FakeResponse, NETWORK_FAILURE, or a function of `{params, body, headers}` that returns one.
 * A request without a route fails as a network error.
 */
export function installFakeApi(routes) {
  const requests = [];

  axios.defaults.adapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      route,
      params: config.params,
      body,
      headers: config.headers,
      signal: config.signal,
    };
    requests.push(request);

    const handler = route in routes ? routes[route] : NETWORK_FAILURE;
    const result = typeof handler === 'function' ? await handler(request) : handler;
    if (result === NETWORK_FAILURE) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const {status, body: data} =
      result instanceof FakeResponse ? result : {status: 200, body: result};
    const response = {status, data: data ?? '', headers: {}, config};
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  return {routes, getRequests: route => requests.filter(request => request.route === route)};
}
