import type { MapMarker, MarkerSymbol } from './MapView';

export const MARKER_SIZE = 40;

function formatDisc(radius: number, fill: string, stroke: string): string {
  return `<circle cx="20" cy="20" r="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="3.5"/>`;
}

function formatSymbol(symbol: MarkerSymbol, color: string): string {
  const largeDisc = formatDisc(15, color, '#FFF');
  switch (symbol) {
    case 'position':
      return `<circle cx="20" cy="20" r="20" fill="${color}" opacity="0.2"/>${formatDisc(10, color, '#FFF')}`;
    case 'start':
      return formatDisc(6, '#FFF', color);
    case 'pause':
      return `${largeDisc}<path d="M16.5 15v10M23.5 15v10" stroke="#FFF" stroke-width="3.5" stroke-linecap="round"/>`;
    case 'clock':
      return `${largeDisc}<path d="M19.5 13v8h6" fill="none" stroke="#FFF" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>`;
    case 'flag':
      return `${largeDisc}<path d="M15.5 27.5V14h10.5l-2.5 3.5 2.5 3.5H15.5" fill="#FFF" stroke="#FFF" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>`;
  }
}

/** Returns an SVG document whose center is the marker's position. */
export function formatMarkerSvg({ symbol, color }: MapMarker): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARKER_SIZE} ${MARKER_SIZE}">${formatSymbol(symbol, color)}</svg>`;
}
