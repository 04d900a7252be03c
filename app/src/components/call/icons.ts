export const CALL_ICONS = { voice: 'phone', video: 'video' } as const;
