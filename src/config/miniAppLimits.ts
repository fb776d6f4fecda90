// The server enforces the same limits in mini_apps/limits.py.
export const MAX_APP_NAME_LENGTH = 40;
export const MIN_DESCRIPTION_LENGTH = 10;
export const MAX_PROMPT_LENGTH = 2000;

export const MAX_DATA_BYTE_COUNT = 1024 * 1024;
export const MAX_DATA_KEY_COUNT = 2000;
export const MAX_DATA_KEY_LENGTH = 200;
