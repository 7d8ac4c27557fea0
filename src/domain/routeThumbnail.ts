import { fitCamera, projectToScreen } from './mapProjection';
import { splitSegments, THUMBNAIL_SIZE, type RoutePoint, type RouteThumbnail } from './route';

const TARGET_POINT_COUNT = 48;
const SIZE = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE };

/** Samples `points` evenly, keeping both ends of each segment, and fits them into the square. */
export function createThumbnail(points: readonly RoutePoint[]): RouteThumbnail {
  const camera = fitCamera(points, { size: SIZE, padding: 0 });
  if (!camera) return [];

  const samplingInterval = Math.ceil(points.length / TARGET_POINT_COUNT);
  return splitSegments(points).map((segment) =>
    segment
      .filter((_point, index) => index % samplingInterval === 0 || index === segment.length - 1)
      .map((point) => {
        const { x, y } = projectToScreen(point, camera, SIZE);
        return [Math.round(x), Math.round(y)];
      }),
  );
}
