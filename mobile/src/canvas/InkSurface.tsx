import { Skia, SkiaPictureView, type ISkiaViewApi } from '@shopify/react-native-skia';
import { useEffect, useImperativeHandle, useMemo, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { InkSurfaceProps } from './inkSurfaceProps';
import { touchGesture } from './touchAdapter';

/** Installed by Skia: the way its own canvas hands a view a picture. */
declare const SkiaViewApi: ISkiaViewApi;

const REARM_MS = 32;

export function InkSurface({ ref, board, label }: InkSurfaceProps): ReactElement {
  const view = useRef<SkiaPictureView>(null);
  const laidOut = useRef(false);
  const [listening, setListening] = useState(true);

  // A UIKit recogniser that tracks a finger ignores a pencil. Switching it off and on makes it forget
  // a resting palm, so that the pencil which follows can write.
  const gesture = useMemo(
    () =>
      touchGesture({
        input: (sample) => board.input(sample),
        onResting: () => Platform.OS === 'ios' && board.fingerMode === 'pans' && setListening(false),
      }).enabled(listening),
    [board, listening],
  );
  useEffect(() => {
    if (listening) return;
    board.finishGesture();
    const timer = setTimeout(() => setListening(true), REARM_MS);
    return () => clearTimeout(timer);
  }, [board, listening]);

  useImperativeHandle(
    ref,
    () => ({
      present(draw) {
        if (!view.current || !laidOut.current) return;
        const { width, height, pixelRatio } = board.camera.viewport;
        const recorder = Skia.PictureRecorder();
        const canvas = recorder.beginRecording({ x: 0, y: 0, width, height });
        canvas.scale(1 / pixelRatio, 1 / pixelRatio);
        draw(canvas);
        const picture = recorder.finishRecordingAsPicture();
        // The view takes its own reference, so tiles are freed now and not at some later collection.
        SkiaViewApi.setJsiProperty(view.current.nativeId, 'picture', picture);
        picture.dispose();
        recorder.dispose();
      },
    }),
    [board],
  );

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    laidOut.current = true;
    board.camera.resize({ width: layout.width, height: layout.height, pixelRatio: PixelRatio.get() });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={measure}
      >
        <SkiaPictureView ref={view} style={StyleSheet.absoluteFill} />
      </View>
    </GestureDetector>
  );
}
