import type { Point } from '@whiteboard/ink';
import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends PropsWithChildren {
  /** Where the tap landed, from 0 to 1 across the area. Offer the same action through a labelled control too. */
  onTap?: (point: Point) => void;
  style?: StyleProp<ViewStyle>;
}

/** A picture in which the place of a tap matters. */
export function TapArea({ onTap, style, children }: Props): ReactElement {
  const size = useRef({ width: 1, height: 1 });
  const point = useRef({ x: 0, y: 0 });
  return (
    <View style={style} onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}>
      {children}
      {onTap && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          testID="tap-area"
          hitSlop={8}
          style={StyleSheet.absoluteFill}
          // In a browser only this event has the place.
          onPressIn={({ nativeEvent: { locationX, locationY } }) =>
            (point.current = { x: locationX / size.current.width, y: locationY / size.current.height })
          }
          onPress={() => onTap(point.current)}
        />
      )}
    </View>
  );
}
