/** Creates a listener predicate that is true when an action changes the result of any selector. */
export const hasChanged =
  (...selectors) =>
  (_action, state, previousState) =>
    selectors.some(select => select(state) !== select(previousState));
