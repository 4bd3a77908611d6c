// The Park–Miller generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns random functions whose results depend only on `seed`, a positive integer. */
export function createRandom(seed) {
  let state = seed;

  /** From `min` inclusive to `max` exclusive. */
  function getFloat(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  /** From `min` to `max`, both inclusive. */
  const getInteger = (min, max) => Math.floor(getFloat(min, max + 1));

  /** Selects an item with a probability proportional to its `weight`. */
  function selectWeightedItem(items) {
    const totalWeight = items.reduce((sum, item) => sum + item.weight, 0);
    let remainingWeight = getFloat(0, totalWeight);
    return items.find(item => {
      remainingWeight -= item.weight;
      return remainingWeight < 0;
    });
  }

  return {
    getFloat,
    getInteger,
    getBoolean: probability => getFloat(0, 1) < probability,
    selectItem: items => items[getInteger(0, items.length - 1)],
    selectWeightedItem,
  };
}
