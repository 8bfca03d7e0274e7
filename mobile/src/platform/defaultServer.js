/** A build can name its server. Otherwise the address comes from a link, or is typed once. */
export const DEFAULT_SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? null;

export const CAN_CHOOSE_SERVER = true;
