/** Values for the `boxShadow` style. */
export const shadows = {
  control: '0 1px 3px rgba(0, 0, 0, 0.2)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.1)',
  accent: '0 4px 12px rgba(124, 87, 255, 0.35)',
} as const;
