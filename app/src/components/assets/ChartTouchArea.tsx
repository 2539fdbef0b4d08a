import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

const DRAG_THRESHOLD = 6;

/** Covers its parent and reports the x of a tap or a horizontal drag. A vertical drag scrolls the page instead. */
export function ChartTouchArea({ onTouch }: { onTouch: (x: number) => void }): ReactNode {
  const startPosition = useRef({ pageX: 0, pageY: 0 });

  function recordStart({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    startPosition.current = { pageX, pageY };
  }

  function isHorizontalDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    const xDistance = Math.abs(pageX - startPosition.current.pageX);
    const yDistance = Math.abs(pageY - startPosition.current.pageY);
    return xDistance > DRAG_THRESHOLD && xDistance > yDistance;
  }

  function reportTouch({ nativeEvent }: GestureResponderEvent): void {
    onTouch(nativeEvent.locationX);
  }

  // The inner view holds the touch until it ends as a tap, or the page's scrolling or the outer view takes it.
  return (
    <View
      style={StyleSheet.absoluteFill}
      onMoveShouldSetResponder={isHorizontalDrag}
      // True keeps Android's scroll view from taking over a drag that drifts vertically.
      onResponderGrant={() => true}
      onResponderMove={reportTouch}
    >
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={recordStart}
        onResponderRelease={reportTouch}
      />
    </View>
  );
}
