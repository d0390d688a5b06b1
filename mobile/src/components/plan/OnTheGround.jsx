export const OnTheGround = () => null;
