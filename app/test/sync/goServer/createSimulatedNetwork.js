import { setImmediate as flushMicrotasks } from 'node:timers/promises';

/**
 * Holds each request of one device until the simulation decides what happens to it, so that a seed
 * fixes the order of all events.
 * @param {() => number} getTime The simulated time, which replaces `serverTime` in replies.
 */
export function createSimulatedNetwork(getTime) {
  let exchange = null;
  const abandonedRequests = [];

  async function executeRequest(send) {
    const response = await send();
    response.data.serverTime = getTime();
    return response;
  }

  async function settleExchange(settle) {
    const settledExchange = exchange;
    exchange = null;
    if (settledExchange) settle(settledExchange);
    await flushMicrotasks();
  }

  const network = {
    interceptRequest: (config, send) =>
      new Promise((resolve, reject) => {
        exchange = { send, resolve, reject, response: null };
        if (config.signal.aborted) reject(new Error('aborted'));
      }),

    hasRequest: () => exchange !== null,

    /** The server handles the request, and its reply stays on the way. */
    async deliverRequest() {
      if (exchange) exchange.response ??= await executeRequest(exchange.send);
    },

    async completeExchange() {
      await network.deliverRequest();
      await settleExchange(({ resolve, response }) => resolve(response));
    },

    /** The device sees a timeout. A request that the server has not seen can still arrive. */
    failExchange: () =>
      settleExchange(({ send, reject, response }) => {
        if (!response) abandonedRequests.push(send);
        reject(new Error('timeout'));
      }),

    async deliverAbandonedRequest() {
      await abandonedRequests.shift()?.();
    },
  };
  return network;
}
