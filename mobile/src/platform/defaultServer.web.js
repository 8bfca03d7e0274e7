export const DEFAULT_SERVER_URL = window.location.origin;

export const CAN_CHOOSE_SERVER = false;
