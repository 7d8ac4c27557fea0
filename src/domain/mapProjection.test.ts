import { offsetCoordinates } from './coordinates';
import {
  areCamerasSimilar,
  calculateMetersPerPixel,
  fitCamera,
  projectToOffset,
  projectToScreen,
  unprojectOffset,
} from './mapProjection';

const OSLO = { lat: 59.91, lng: 10.75 };
const SIZE = { width: 400, height: 600 };

it('projects equal distances north and east to equal offsets', () => {
  const camera = { center: OSLO, zoom: 15 };
  const expectedOffset = 200 / calculateMetersPerPixel(camera);

  const { x, y } = projectToOffset(offsetCoordinates(OSLO, 200, 200), camera);

  expect(x).toBeCloseTo(expectedOffset, 0);
  expect(y).toBeCloseTo(-expectedOffset, 0);
});

it('returns the original coordinates when an offset is unprojected', () => {
  const camera = { center: { lat: 59, lng: 11 }, zoom: 12 };

  const { lat, lng } = unprojectOffset(projectToOffset(OSLO, camera), camera);

  expect(lat).toBeCloseTo(OSLO.lat, 8);
  expect(lng).toBeCloseTo(OSLO.lng, 8);
});

describe('fitCamera', () => {
  it('returns null for no points', () => {
    expect(fitCamera([], { size: SIZE, padding: 40 })).toBeNull();
  });

  it('limits the zoom for a single point', () => {
    expect(fitCamera([OSLO], { size: SIZE, padding: 40 })?.zoom).toBe(16);
  });

  it('fits a north-south route between the top inset and the bottom padding', () => {
    const northEnd = offsetCoordinates(OSLO, 3000, 0);

    const camera = fitCamera([OSLO, northEnd], { size: SIZE, padding: 40, topInset: 100 })!;

    expect(projectToScreen(northEnd, camera, SIZE).y).toBeCloseTo(140);
    expect(projectToScreen(OSLO, camera, SIZE).y).toBeCloseTo(560);
  });

  it('fits a route across the antimeridian without showing the whole world', () => {
    const westEnd = { lat: -16.8, lng: 179.99 };
    const eastEnd = { lat: -16.8, lng: -179.99 };

    const camera = fitCamera([westEnd, eastEnd], { size: SIZE, padding: 40 })!;

    expect(projectToScreen(westEnd, camera, SIZE).x).toBeCloseTo(40);
    expect(projectToScreen(eastEnd, camera, SIZE).x).toBeCloseTo(360);
  });
});

describe('areCamerasSimilar', () => {
  const camera = { center: OSLO, zoom: 15 };

  it('is true after a move of a few pixels', () => {
    const center = offsetCoordinates(OSLO, 10, 0);

    expect(areCamerasSimilar(camera, { center, zoom: 15 })).toBe(true);
  });

  it('is false after a move of 200 m', () => {
    const center = offsetCoordinates(OSLO, 200, 0);

    expect(areCamerasSimilar(camera, { center, zoom: 15 })).toBe(false);
  });
});
