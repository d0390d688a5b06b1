export const DeleteMyData = () => null;
