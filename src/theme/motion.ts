/** Reanimated skips each of these animations when the system asks for reduced motion. */
export const motion = {
  fadeDurationMs: 320,
  fadeDistance: 12,
  shortDurationMs: 180,
  pressedScale: 0.98,
  spring: { damping: 20, stiffness: 400, mass: 0.6 },
} as const;
