/** outcome is a list of blocked hosts, 'throw' or 'hang'. */
export function createFakeFlagSource(outcome = []) {
  const flagSource = {
    outcome,
    fetchCount: 0,
    async fetchFlags() {
      flagSource.fetchCount += 1;
      if (flagSource.outcome === 'throw') {
        throw new Error('The flag source failed.');
      }
      return flagSource.outcome === 'hang'
        ? new Promise(() => {})
        : flagSource.outcome;
    },
  };
  return flagSource;
}
