/** These queries read the phone's present state, so a cached answer would mislead. */
export const DEVICE_QUERY_OPTIONS = { gcTime: 0 } as const;
