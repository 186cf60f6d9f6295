type Stoppable = { stop: () => Promise<void> };

type InstanceRegistry<Instance> = {
  /** Calls `start` once the user's previous instance has stopped. */
  startInstance: (userId: string, start: () => Promise<Instance>) => Promise<Instance>;
  stopInstance: (userId: string) => Promise<void>;
};

/** Runs at most one instance per user, because two would write the same storage rows. */
export function createInstanceRegistry<Instance extends Stoppable>(): InstanceRegistry<Instance> {
  const instancesByUserId = new Map<string, Promise<Instance>>();

  async function stopInstance(userId: string): Promise<void> {
    const instance = instancesByUserId.get(userId);
    // An instance that failed to start has nothing to stop; `startInstance` reported its error.
    await Promise.allSettled([instance?.then(({ stop }) => stop())]);
    if (instancesByUserId.get(userId) === instance) {
      instancesByUserId.delete(userId);
    }
  }

  function startInstance(userId: string, start: () => Promise<Instance>): Promise<Instance> {
    const instance = stopInstance(userId).then(start);
    instancesByUserId.set(userId, instance);
    return instance;
  }

  return { startInstance, stopInstance };
}
