import { createRoute } from '../../test/createRoute';
import { THUMBNAIL_SIZE } from './route';
import { createThumbnail } from './routeThumbnail';

describe('createThumbnail', () => {
  it('returns no polyline for an empty route', () => {
    expect(createThumbnail([])).toEqual([]);
  });

  it('reduces a long route to at most 40 points', () => {
    const [polyline] = createThumbnail(createRoute({ pointCount: 4000 }).points);

    expect(polyline.length).toBeLessThanOrEqual(40);
  });

  it('draws a northward route from the bottom edge to the top edge', () => {
    const [polyline] = createThumbnail(createRoute({ pointCount: 200 }).points);

    expect(polyline[0][1]).toBeCloseTo(THUMBNAIL_SIZE);
    expect(polyline.at(-1)[1]).toBeCloseTo(0);
  });
});
