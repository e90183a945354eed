import { type ReactNode, useMemo } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';

import { convertToLatLng } from '@/platform/map/regions';
import type { MapCircleProps, MapLineProps, MapMarkerProps } from '@/platform/MapComponents';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function NativeLine(props: MapLineProps): ReactNode {
  const { coordinates, color, width, dashPattern, zIndex, testID } = props;
  const points = useMemo(() => coordinates.map(convertToLatLng), [coordinates]);
  // Android measures dashes in pixels, and draws each one as a dot when the cap is round.
  const dashScale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  const hasLongDashes = dashPattern !== undefined && dashPattern[0] > width;
  return (
    <Polyline
      testID={testID}
      coordinates={points}
      strokeColor={color}
      strokeWidth={width}
      lineCap={hasLongDashes ? 'butt' : 'round'}
      lineJoin="round"
      lineDashPattern={dashPattern?.map((length) => length * dashScale)}
      zIndex={zIndex}
    />
  );
}

/** Draws `children` as a view, because a marker's `image` is invisible on iOS. */
export function NativeMarker(props: MapMarkerProps): ReactNode {
  const { coordinates, size, zIndex, accessibilityLabel, onPress, testID, children } = props;
  return (
    <Marker
      testID={testID}
      coordinate={convertToLatLng(coordinates)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      accessible={accessibilityLabel !== undefined}
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    >
      {/* Android rasterizes the child, which needs a fixed size and a native view of its own. */}
      <View collapsable={false} style={{ width: size, height: size }}>
        {children}
      </View>
    </Marker>
  );
}

export function NativeCircle({ center, radiusM, fillColor }: MapCircleProps): ReactNode {
  return (
    <Circle
      center={convertToLatLng(center)}
      radius={radiusM}
      fillColor={fillColor}
      strokeColor="transparent"
    />
  );
}
