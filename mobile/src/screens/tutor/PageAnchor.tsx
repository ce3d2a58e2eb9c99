import type { Point } from '@whiteboard/ink';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useNotebook } from '../../app/notebook/NotebookContext';

/** Keeps its children's top left corner at a point of the page, unscaled, without rendering again. */
export function PageAnchor({ x, y, children }: PropsWithChildren<Point>): ReactElement {
  const { board } = useNotebook();
  const transform = useSharedValue(board.camera.transform);
  useEffect(() => {
    const follow = () => transform.set(board.camera.transform);
    follow();
    return board.subscribe((event) => event === 'camera' && follow());
  }, [board, transform]);
  const position = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = transform.get();
    return { transform: [{ translateX: x * scale + offsetX }, { translateY: y * scale + offsetY }] };
  });
  return <Animated.View style={[styles.anchor, position]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, top: 0, pointerEvents: 'box-none' },
});
