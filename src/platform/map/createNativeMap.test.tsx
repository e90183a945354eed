import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';

import { createNativeMap } from '@/platform/map/createNativeMap';

const map = createNativeMap('file:///data/My%20Files/');
const LOCAL_SOURCE = { kind: 'local', directory: 'tiles/7', minZoom: 9 };
const REMOTE_SOURCE = {
  kind: 'remote',
  urlTemplate: 'https://example.com/{z}/{x}/{y}.jpg',
  minZoom: 9,
};
const DEFAULT_PROPS = {
  tileSource: LOCAL_SOURCE,
  initialBounds: { west: 1, south: 42, east: 2, north: 43 },
  padding: { top: 100, right: 20, bottom: 200, left: 20 },
};

async function renderMap(props = {}) {
  await render(<map.View {...DEFAULT_PROPS} {...props} />);
  await fireEvent(screen.getByTestId('map'), 'mapReady');
}

test('local tiles are read offline from a decoded plain path, and overzoomed past 15', async () => {
  await renderMap();
  expect(screen.getByTestId('map-tiles').props).toMatchObject({
    tileCachePath: '/data/My Files/tiles/7',
    urlTemplate: 'file:///data/My%20Files/tiles/7/{z}/{x}/{y}',
    offlineMode: true,
    maximumNativeZ: 15,
    tileSize: 512,
  });
});

test("tiles replace the platform's map, below the lines", async () => {
  await renderMap();
  expect(screen.getByTestId('map')).toHaveProp(
    'mapType',
    Platform.select({ android: 'none', ios: 'standard' }),
  );
  expect(screen.getByTestId('map-tiles').props).toMatchObject({
    shouldReplaceMapContent: true,
    zIndex: -1,
  });
});

test('remote tiles are not cached', async () => {
  await renderMap({ tileSource: REMOTE_SOURCE });
  expect(screen.getByTestId('map-tiles')).toHaveProp('urlTemplate', REMOTE_SOURCE.urlTemplate);
  expect(screen.getByTestId('map-tiles')).not.toHaveProp('tileCachePath');
});

test('another tile source mounts a new map', async () => {
  await renderMap({ tileSource: REMOTE_SOURCE });
  const firstMap = screen.getByTestId('map');
  await screen.rerender(<map.View {...DEFAULT_PROPS} />);
  expect(screen.getByTestId('map')).not.toBe(firstMap);
});

test('the zoom given to centerOn is the zoom that the viewport reports', async () => {
  const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion');
  const camera = createRef();
  const onViewportChange = jest.fn();
  await renderMap({ ref: camera, onViewportChange });

  camera.current.centerOn({ lat: 42.5, lon: 1.5 }, 15);
  const [region] = animateToRegion.mock.lastCall;
  await fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { nativeEvent: { region } });

  expect(onViewportChange).toHaveBeenCalledWith(expect.objectContaining({ zoom: 15 }));
});
