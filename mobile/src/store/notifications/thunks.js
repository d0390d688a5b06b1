import { offerAnswered, permissionRead } from './slice';

export const askPermission =
  () =>
  async (dispatch, _getState, { notifications }) => {
    dispatch(permissionRead(await notifications.askPermission()));
    dispatch(offerAnswered());
  };
