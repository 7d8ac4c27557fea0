import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { Camera, Size } from '../../../src/domain/mapProjection';
import { convertToGridPosition, createStreetGrid, GRID_ROTATION_DEGREES } from './streetGrid';

interface BasemapProps {
  camera: Camera;
  size: Size;
  colorScheme: 'light' | 'dark';
}

export const BASEMAP_COLORS = {
  light: {
    land: '#EFEAE2',
    building: '#E8E1D7',
    park: '#D7E6CD',
    water: '#CBE0EA',
    street: '#FBF9F5',
    avenue: '#FFFFFF',
  },
  dark: {
    land: '#12100F',
    building: '#191715',
    park: '#16231A',
    water: '#14242E',
    street: '#272320',
    avenue: '#36302B',
  },
};

// Lengths below are in blocks.
const AVENUE_SPACING = 4;
const RIVER_SPACING = 22;
const RIVER_WIDTH = 1.3;
const STREET_WIDTH = 0.1;
const FOOTPATH_WIDTH = 0.025;
const MAX_DRAWN_RADIUS = 60;
const MAX_RADIUS_WITH_STREETS = 40;
const MAX_RADIUS_WITH_BUILDINGS = 14;

/** Returns a pseudorandom number in [0, 1) that depends only on the arguments. */
function hashPosition(column: number, row: number): number {
  const value = Math.sin(column * 127.1 + row * 311.7) * 43758.5453;
  return value - Math.floor(value);
}

function listMultiples(step: number, center: number, radius: number): number[] {
  const firstIndex = Math.floor((center - radius) / step);
  const length = Math.ceil((2 * radius) / step) + 2;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

/** Procedural streets, buildings, parks and rivers, fixed to geographic coordinates. */
export const Basemap = memo(function Basemap({
  camera,
  size,
  colorScheme,
}: BasemapProps): ReactElement {
  const colors = BASEMAP_COLORS[colorScheme];
  const grid = createStreetGrid(camera.center);
  const center = convertToGridPosition(camera.center, grid);
  const blockSizePx = 2 ** (camera.zoom - grid.zoom);
  const radius = Math.min(
    MAX_DRAWN_RADIUS,
    Math.hypot(size.width, size.height) / 2 / blockSizePx + 1,
  );

  function formatPoint(column: number, row: number): string {
    return `${(column - center.column).toFixed(3)} ${(row - center.row).toFixed(3)}`;
  }

  function formatRectangle(column: number, row: number, width: number, height: number): string {
    return `M${formatPoint(column, row)}h${width}v${height}h${-width}z`;
  }

  function formatCells(step: number, formatCell: (column: number, row: number) => string): string {
    const rows = listMultiples(step, center.row, radius);
    return listMultiples(step, center.column, radius)
      .flatMap((column) => rows.map((row) => formatCell(column, row)))
      .join('');
  }

  function formatRoads(step: number): string {
    return formatCells(
      step,
      (column, row) => `M${formatPoint(column, row + step)}v${-step}h${step}`,
    );
  }

  function formatBuildings(column: number, row: number): string {
    const width = 0.22 + 0.26 * hashPosition(column, row);
    const height = 0.22 + 0.26 * hashPosition(row, column);
    return [
      formatRectangle(column + 0.13, row + 0.13, width, 0.74),
      formatRectangle(column + 0.18 + width, row + 0.13, 0.69 - width, height),
      formatRectangle(column + 0.18 + width, row + 0.18 + height, 0.69 - width, 0.69 - height),
    ].join('');
  }

  function formatPark(column: number, row: number): string {
    if (hashPosition(column, row) > 0.55) return '';
    const width = 1 + Math.floor(hashPosition(column + 1, row) * 2.4);
    const height = 1 + Math.floor(hashPosition(column, row + 1) * 2.4);
    const offset = Math.round(hashPosition(column + 1, row + 1));
    return formatRectangle(column + offset + 0.05, row + 1.05 - offset, width - 0.1, height - 0.1);
  }

  function formatRiver(row: number): string {
    const points = listMultiples(0.25, center.column, radius).map((column) =>
      formatPoint(column, row + 1.1 * Math.sin(column / 2.3) + 1.8 * Math.sin(column / 6.1 + row)),
    );
    return `M${points.join('L')}`;
  }

  const rivers = listMultiples(RIVER_SPACING, center.row, radius).map(formatRiver).join('');

  return (
    <G
      fill="none"
      transform={`translate(${size.width / 2} ${size.height / 2}) rotate(${GRID_ROTATION_DEGREES}) scale(${blockSizePx})`}
    >
      {radius <= MAX_RADIUS_WITH_BUILDINGS && (
        <Path d={formatCells(1, formatBuildings)} fill={colors.building} />
      )}
      {radius <= MAX_RADIUS_WITH_STREETS && (
        <Path d={formatRoads(1)} stroke={colors.street} strokeWidth={STREET_WIDTH} />
      )}
      <Path d={formatCells(AVENUE_SPACING, formatPark)} fill={colors.park} />
      {radius <= MAX_RADIUS_WITH_BUILDINGS && (
        <Path d={formatRoads(1)} stroke={colors.street} strokeWidth={FOOTPATH_WIDTH} />
      )}
      <Path d={rivers} stroke={colors.park} strokeWidth={RIVER_WIDTH + 0.4} />
      <Path d={rivers} stroke={colors.water} strokeWidth={RIVER_WIDTH} />
      <Path
        d={formatRoads(AVENUE_SPACING)}
        stroke={colors.avenue}
        strokeWidth={Math.min(0.4, 0.12 + 2.5 / blockSizePx)}
      />
    </G>
  );
});
