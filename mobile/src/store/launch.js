/**
 * Loads the tokens and the stored state, once for each store. Android mounts the root again on the
 * same store whenever it recreates the activity.
 */
export const restoreStore =
  () =>
  async (_dispatch, _getState, { vault, persistence }) => {
    if (persistence.isRestored()) return;
    await vault.load();
    await persistence.restore();
  };
