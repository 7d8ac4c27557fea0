import { render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PixelRatio, Text } from 'react-native';
import { createMapView as createGoogleMapView } from './createMapView.android';
import { createMapView as createAppleMapView } from './createMapView.ios';
import type { MapViewProps } from './MapView';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-maps', () => {
  const { View } = jest.requireActual('react-native');
  const namespace = {
    View: (props) => <View testID="native-map" {...props} />,
    MapColorScheme: { LIGHT: 'LIGHT', DARK: 'DARK' },
  };
  return { AppleMaps: namespace, GoogleMaps: namespace };
});

const CENTER = { lat: 60, lng: 10 };
const PAUSE_MARKER = { id: 'point', coordinates: CENTER, symbol: 'pause', color: '#7D5A0B' };

function renderMap(MapView, props: Partial<MapViewProps> = {}) {
  render(
    <MapView
      camera={{ center: CENTER, zoom: 15 }}
      size={{ width: 390, height: 500 }}
      bottomInset={28}
      colorScheme="light"
      fallback={<Text>No map</Text>}
      markers={[]}
      circles={[]}
      polylines={[]}
      {...props}
    />,
  );
}

function getNativeProps() {
  return screen.getByTestId('native-map').props;
}

describe.each([
  ['Apple', createAppleMapView()],
  ['Google', createGoogleMapView({ hasGoogleMapsKey: true })],
])('%s map', (_provider, MapView) => {
  it('draws an area as a circle with a radius in meters', () => {
    const area = { id: 'area', center: CENTER, radiusM: 1000, fillColor: '#0003' };

    renderMap(MapView, { circles: [{ ...area, strokeColor: '#000' }] });

    expect(getNativeProps().circles).toMatchObject([
      { center: { latitude: 60, longitude: 10 }, radius: 1000, color: '#0003', lineColor: '#000' },
    ]);
  });

  it('uses the dark scheme when colorScheme is dark', () => {
    renderMap(MapView, { colorScheme: 'dark' });

    expect(getNativeProps().colorScheme).toBe('DARK');
  });
});

describe('Apple map', () => {
  it.each([
    { width: 390, height: 900 },
    { width: 390, height: 220 },
  ])('draws at the Web Mercator scale in a $width by $height view', (size) => {
    renderMap(createAppleMapView(), { size });

    const spanDegrees = 360 / 2 ** getNativeProps().cameraPosition.zoom;
    // At 60° north, a degree of latitude is twice as long as a degree of longitude.
    const pixelsPerDegree = Math.min(size.width / spanDegrees, size.height / (2 * spanDegrees));
    expect(pixelsPerDegree).toBeCloseTo((256 * 2 ** 15) / 360);
  });

  it('draws a marker as a tinted SF Symbol', () => {
    renderMap(createAppleMapView(), { markers: [PAUSE_MARKER] });

    expect(getNativeProps().markers).toMatchObject([
      { systemImage: 'pause.fill', tintColor: '#7D5A0B' },
    ]);
  });
});

describe('Google map', () => {
  const MapView = createGoogleMapView({ hasGoogleMapsKey: true });

  it('renders the fallback instead of the native view without an API key', () => {
    renderMap(createGoogleMapView({ hasGoogleMapsKey: false }));

    expect(screen.getByText('No map')).toBeTruthy();
    expect(screen.queryByTestId('native-map')).toBeNull();
  });

  it('converts the polyline width to physical pixels', () => {
    renderMap(MapView, { polylines: [{ id: '0', coordinates: [CENTER], color: '#000' }] });

    expect(getNativeProps().polylines[0].width).toBe(6 * PixelRatio.get());
  });

  it('centers the loaded icon on the marker position', async () => {
    const icon = { __expo_shared_object_id__: 1 };
    jest.mocked(Image.loadAsync).mockResolvedValue(icon);

    renderMap(MapView, { markers: [PAUSE_MARKER] });

    await waitFor(() =>
      expect(getNativeProps().markers).toMatchObject([{ icon, anchor: { x: 0.5, y: 0.5 } }]),
    );
  });

  it('draws the default pin when the icon fails to load', async () => {
    jest.mocked(Image.loadAsync).mockRejectedValue(new Error('Failed to load the image'));

    renderMap(MapView, { markers: [PAUSE_MARKER] });

    await waitFor(() => expect(getNativeProps().markers).toHaveLength(1));
    expect(getNativeProps().markers[0].icon).toBeUndefined();
  });
});
