export const sizes = { touchTarget: 44, bar: 56, tabBar: 68 } as const;
