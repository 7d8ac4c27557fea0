import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { ServicesContext } from '../../contexts/ServicesContext';
import { FittedMap } from './FittedMap';

const SERVICES = { MapView: ({ camera }) => <View testID="map-view" camera={camera} /> };

function createMap(lat: number) {
  const marker = { id: 'point', symbol: 'position', color: '#000', coordinates: { lat, lng: 0 } };
  return (
    <ServicesContext value={SERVICES}>
      <FittedMap label="Map" overlays={{ markers: [marker], circles: [], polylines: [] }} />
    </ServicesContext>
  );
}

function renderMap(lat: number) {
  render(createMap(lat));
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
}

function getCameraLatitude() {
  return screen.getByTestId('map-view').props.camera.center.lat;
}

it('follows the overlays while the map is untouched', () => {
  renderMap(51);

  screen.rerender(createMap(52));

  expect(getCameraLatitude()).toBeCloseTo(52);
});

it('keeps the camera after the user touches the map', async () => {
  renderMap(51);
  await fireEventAsync(screen.getByLabelText('Map'), 'touchStart');

  screen.rerender(createMap(52));

  expect(getCameraLatitude()).toBeCloseTo(51);
});

it('fits the overlays again after recentering', async () => {
  renderMap(51);
  await fireEventAsync(screen.getByLabelText('Map'), 'touchStart');
  screen.rerender(createMap(52));

  fireEvent.press(screen.getByRole('button', { name: 'Re-centre' }));

  expect(getCameraLatitude()).toBeCloseTo(52);
});
