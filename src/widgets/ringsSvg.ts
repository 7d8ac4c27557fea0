import type { WidgetPalette, WidgetTone } from './widgetResources';

export interface RingsOptions {
  fractions: { own: number; partner: number };
  /** The outer ring's stroke width, as a percentage of the image's size. */
  strokeWidth: number;
  hasLock: boolean;
}

function formatRing(
  radius: number,
  strokeWidth: number,
  fraction: number,
  tone: WidgetTone,
): string {
  const circumference = 2 * Math.PI * radius;
  const geometry = `cx="50" cy="50" r="${radius}" fill="none" stroke-width="${strokeWidth}"`;
  const track = `<circle ${geometry} stroke="${tone.tint}"/>`;
  // A dash of length 0 would still draw its round caps.
  if (fraction === 0) return track;
  return `${track}<circle ${geometry} stroke="${tone.graphic}" stroke-linecap="round"
    stroke-dasharray="${circumference * fraction} ${circumference}" transform="rotate(-90 50 50)"/>`;
}

function formatLock(color: string): string {
  return `<rect x="41" y="47" width="18" height="14" rx="3" fill="${color}"/>
    <path d="M45 48v-4a5 5 0 0 1 10 0v4" fill="none" stroke="${color}" stroke-width="2.6"/>`;
}

/** Returns an SVG document of the user's ring around the partner's. */
export function formatRingsSvg(options: RingsOptions, palette: WidgetPalette): string {
  const { fractions, strokeWidth, hasLock } = options;
  const innerStrokeWidth = strokeWidth * 0.65;
  const innerRadius = 50 - strokeWidth * 1.3 - innerStrokeWidth / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    ${formatRing(50 - strokeWidth / 2, strokeWidth, fractions.own, palette.own)}
    ${formatRing(innerRadius, innerStrokeWidth, fractions.partner, palette.partner)}
    ${hasLock ? formatLock(palette.textSecondary) : ''}
  </svg>`;
}
