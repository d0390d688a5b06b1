export const NotificationOffer = () => null;
