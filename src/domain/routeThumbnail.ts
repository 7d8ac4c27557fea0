import { fitCamera, projectToScreen } from './mapProjection';
import { splitSegments, THUMBNAIL_SIZE, type RoutePoint, type RouteThumbnail } from './route';
import { simplifyRoute } from './simplifyRoute';

const MAX_POINT_COUNT = 40;
const SIZE = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE };

export function createThumbnail(routePoints: readonly RoutePoint[]): RouteThumbnail {
  const points = simplifyRoute(routePoints, MAX_POINT_COUNT);
  const camera = fitCamera(points, { size: SIZE, padding: 0 });
  if (!camera) return [];

  return splitSegments(points).map((segment) =>
    segment.map((point) => {
      const { x, y } = projectToScreen(point, camera, SIZE);
      return [Math.round(x), Math.round(y)];
    }),
  );
}
