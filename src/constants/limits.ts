/** The limits that forms check offline. The server enforces them in `server/telli/limits.py`. */

export const MAX_NAME_LENGTH = 120;
export const MAX_MENU_ITEM_LENGTH = 200;
export const MAX_NOTES_LENGTH = 4_000;
export const MAX_ADDRESS_LENGTH = 400;
export const MAX_CONTRACT_TERMS_LENGTH = 20_000;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_MENU_ITEM_COUNT = 60;
export const MAX_OFFER_PACKAGE_COUNT = 5;
export const MAX_HALL_COUNT = 50;
export const MAX_CAPACITY = 20_000;
export const KURUS_PER_LIRA = 100;
export const MAX_AMOUNT = 1_000_000_000 * KURUS_PER_LIRA;
export const MAX_YEARS_AHEAD = 10;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
