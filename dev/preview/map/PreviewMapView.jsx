import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { drawBaseMap } from './drawBaseMap';
import {
  clampScale,
  fitCamera,
  toRegion,
  toScreenPoint,
  toWorldPoint,
} from './projection';

const SETTLE_DELAY_MS = 80;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

/**
 * The preview's stand-in for the phone's map: drag to pan, scroll to zoom.
 *
 * @param {import('../../../src/services/deviceServices').MapViewProps} props
 */
export function PreviewMapView({
  ref,
  initialRegion,
  padding,
  isDark,
  accessibilityLabel,
  markers,
  onRegionChange,
  onUserPan,
}) {
  const canvasRef = useRef(null);
  const [size, setSize] = useState(useSafeAreaFrame());
  const viewport = useMemo(() => {
    const height = size.height - padding.top - padding.bottom;
    return { width: size.width, height, centreY: padding.top + height / 2 };
  }, [size, padding]);
  const [camera, setCamera] = useState(() =>
    fitCamera(initialRegion, viewport),
  );

  useImperativeHandle(
    ref,
    () => ({
      animateToRegion: region => setCamera(fitCamera(region, viewport)),
    }),
    [viewport],
  );

  useEffect(
    () => drawBaseMap(canvasRef.current, camera, viewport, isDark),
    [camera, viewport, isDark],
  );

  useEffect(() => {
    const timeoutId = setTimeout(
      () => onRegionChange(toRegion(camera, viewport)),
      SETTLE_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [camera, viewport, onRegionChange]);

  function panCamera({ buttons, movementX, movementY }) {
    if (buttons === 1) {
      onUserPan();
      setCamera(({ x, y, scale }) => ({
        x: x - movementX / scale,
        y: y - movementY / scale,
        scale,
      }));
    }
  }

  function zoomCamera({ deltaY }) {
    onUserPan();
    setCamera(({ x, y, scale }) => ({
      x,
      y,
      scale: clampScale(scale / 2 ** (deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)),
    }));
  }

  return (
    <View
      role="region"
      aria-label={accessibilityLabel}
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setSize(layout)
      }
    >
      <canvas
        ref={canvasRef}
        style={CANVAS_STYLE}
        onPointerDown={event => event.target.setPointerCapture(event.pointerId)}
        onPointerMove={panCamera}
        onWheel={zoomCamera}
      />
      {markers.map(marker => {
        const { x, y } = toScreenPoint(toWorldPoint(marker), camera, viewport);
        return (
          <Pressable
            key={marker.key}
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.accessibilityLabel}
            onPress={marker.onPress}
            style={[
              styles.marker,
              {
                left: x - marker.size / 2,
                top: y - marker.size / 2,
                zIndex: marker.zIndex,
              },
            ]}
          >
            {marker.content}
          </Pressable>
        );
      })}
    </View>
  );
}

const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  cursor: 'grab',
  touchAction: 'none',
};

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'clip' },
  marker: { position: 'absolute' },
});
