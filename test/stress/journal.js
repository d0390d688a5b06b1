/** Records what the run observes from outside the servers. The checks compare the data with it. */
export function createJournal() {
  const counters = {};
  return {
    counters,
    incrementCounter(name, increment = 1) {
      counters[name] = (counters[name] ?? 0) + increment;
    },
    /** Responses with a final status, 'succeeded' or 'failed'. */
    paymentResponses: [],
    /** Acknowledged writes. Each sender's are in the order sent. */
    messages: [],
    notices: [],
    listEdits: [],
    /** The entries received by each of two independent readers of the sales feed. */
    feeds: [[], []],
    /** `startedAt` and `finishedAt` of each completed round of sweeps, by the servers' clock. */
    sweeps: [],
    /** The stack of each error that a server logged, and the output of each that crashed. */
    serverErrors: [],
    crashes: [],
  };
}
