export const launch =
  () =>
  async (_dispatch, _getState, { vault, persistence }) => {
    await vault.load();
    await persistence.restore();
  };
