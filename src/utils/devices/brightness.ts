export const MAX_PERCENT = 100;

const MAX_BRIGHTNESS = 255;

/** A light that is lit never reads as 0%. */
export function convertToPercent(brightness: number | null): number {
  return brightness ? Math.max(Math.round((brightness * MAX_PERCENT) / MAX_BRIGHTNESS), 1) : 0;
}

export function convertToBrightness(percent: number): number {
  return Math.round((percent * MAX_BRIGHTNESS) / MAX_PERCENT);
}
