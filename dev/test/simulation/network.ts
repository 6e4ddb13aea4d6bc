export const flushPromises = () => new Promise(setImmediate);

/**
 * Holds every request and response until the simulation delivers it, so the seed alone decides how
 * phones, their users and their faults interleave. One phone's messages keep their order.
 */
export function createNetwork(random) {
  const queues: (() => unknown)[][] = [];

  return {
    connectPhone(adapter) {
      const queue = [];
      queues.push(queue);
      return (config) =>
        new Promise((resolve) => {
          queue.push(async () => {
            const response = adapter(config);
            await Promise.allSettled([response]);
            queue.push(() => resolve(response));
          });
        });
    },

    /** Does not wait for the phone that gets the last message, so a save can race with its sync. */
    async deliverMessages(maxCount) {
      for (let count = 0; count < maxCount; count += 1) {
        await flushPromises();
        const queue = random.pickItem(queues.filter(({ length }) => length > 0));
        if (!queue) return;
        await queue.shift()();
      }
    },
  };
}
