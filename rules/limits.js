export const MAX_PARTY = 9;
export const MAX_NAME_LENGTH = 100;
export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_TIP_LENGTH = 500;
export const MAX_LIST_TEXT_LENGTH = 120;
export const MAX_LIST_ITEMS = 500;
export const MAX_LINE_QUANTITY = 10;
export const MAX_AMOUNT = 2_000_000_000;
export const CODE_LENGTH = 6;

/** Numbers from here up belong to bookings made in the app. */
export const FIRST_APP_BOOKING_NUMBER = '90000000';
