const uses: string[] = [];

/** The ways to the network that were tried since this was last asked. */
export function takeNetworkUses() {
  return uses.splice(0);
}

for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
  globalThis[name] = function () {
    uses.push(name);
    throw new Error(`${name} was used in airplane mode`);
  };
}

afterEach(() => expect(takeNetworkUses()).toEqual([]));
