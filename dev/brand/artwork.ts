import { colorsByScheme } from '../../src/theme/colors';

const { accent, accentGradientEnd, onAccent } = colorsByScheme.light;

// All coordinates are in a 100 by 100 view box.
const BUBBLE_PATH =
  'M41 22h18a21 21 0 0 1 21 21v7a21 21 0 0 1-21 21H46l-12.6 9.7a2.4 2.4 0 0 1-3.9-1.9V67.6A21 21 0 0 1 20 50v-7a21 21 0 0 1 21-21z';
const CHECK_PATH = 'M37.5 47.5l8.7 8.7L63 38';

const DEFINITIONS = `
  <linearGradient id="gradient" x1="0" y1="0" x2="1" y2="1">
    <stop offset="0.15" stop-color="${accent}" />
    <stop offset="1" stop-color="${accentGradientEnd}" />
  </linearGradient>
  <mask id="check">
    <rect width="100" height="100" fill="white" />
    <path d="${CHECK_PATH}" fill="none" stroke="black" stroke-width="7"
      stroke-linecap="round" stroke-linejoin="round" />
  </mask>`;

export interface Artwork {
  /** Size of the speech bubble, where 1 is 60% of the image's width. */
  bubbleScale: number;
  /** Corner radius of the gradient behind the bubble. Without it, the background is transparent. */
  backgroundRadius?: number;
}

/** Draws the mark as SVG: a white speech bubble with a check mark cut out of it. */
export function drawMark({ bubbleScale, backgroundRadius }: Artwork): string {
  const background =
    backgroundRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${backgroundRadius}" fill="url(#gradient)" />`;

  return `
    <svg viewBox="0 0 100 100" style="display: block">
      <defs>${DEFINITIONS}</defs>
      ${background}
      <g transform="translate(50 50) scale(${bubbleScale}) translate(-50 -50)">
        <path d="${BUBBLE_PATH}" fill="${onAccent}" mask="url(#check)" />
      </g>
    </svg>`;
}
