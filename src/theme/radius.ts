export const radius = { sm: 8, md: 12, lg: 16, card: 20, sheet: 24, pill: 999 } as const;
