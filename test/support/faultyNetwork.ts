export class NetworkError extends Error {}

export async function dropRequest() {
  throw new NetworkError('Injected loss of the request');
}

export async function dropResponse(sendRequest) {
  await (await sendRequest()).arrayBuffer();
  throw new NetworkError('Injected loss of the response');
}

/** A `fetch` that can be disconnected, and whose next request to a path can be intercepted. */
export function createFaultyNetwork() {
  const interceptors = new Map();

  const network = {
    isOffline: false,

    async fetch(url, init) {
      if (network.isOffline) throw new NetworkError('The device is offline');

      const { pathname } = new URL(url);
      const interceptor = interceptors.get(pathname);
      interceptors.delete(pathname);

      const sendRequest = () => fetch(url, init);
      return interceptor ? interceptor(sendRequest) : sendRequest();
    },

    /** `interceptor` receives a function that sends the request, and returns the response. */
    interceptNextRequest(path, interceptor) {
      interceptors.set(path, interceptor);
    },
  };
  return network;
}
