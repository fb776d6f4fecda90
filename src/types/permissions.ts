/** `undetermined` means the system prompt can still be shown; `denied` needs the Settings app. */
export type PermissionState = 'granted' | 'undetermined' | 'denied';
