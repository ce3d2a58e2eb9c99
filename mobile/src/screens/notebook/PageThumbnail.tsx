import { BACKGROUND_AREA, PAGE_SIZE } from '@whiteboard/ink';
import { memo, useEffect, useState, type ReactElement } from 'react';
import Svg, { Image, Path } from 'react-native-svg';
import type { OpenPage } from '../../app/notebook/openPage';
import { files } from '../../storage/files';
import { sketchOf, type Sketch } from './sketch';

export const THUMBNAIL = { width: 48, height: (48 * PAGE_SIZE.height) / PAGE_SIZE.width };
/** A thumbnail waits for a pause in the writing. */
const REDRAW_AFTER_MS = 1200;
const LINE_POINTS = 0.6;

const sketches = new WeakMap<OpenPage, { editCount: number; sketch: Sketch; imageUri?: string }>();

function useSketch(page: OpenPage) {
  const [drawn, setDrawn] = useState(sketches.get(page));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function redraw() {
      const { editCount, backgroundImagePath } = page;
      if (sketches.get(page)?.editCount !== editCount) {
        const sketch = sketchOf((await page.read()).strokes);
        const imageUri = backgroundImagePath
          ? await files.uriOf(backgroundImagePath).catch(() => undefined)
          : undefined;
        sketches.set(page, { editCount, sketch, imageUri });
      }
      setDrawn(sketches.get(page));
    }
    function redrawIn(delayMs: number) {
      clearTimeout(timer);
      // A page that cannot be read stays blank here, and says why when it is opened.
      timer = setTimeout(() => redraw().catch(() => undefined), delayMs);
    }
    redrawIn(0);
    const stop = page.ink.subscribe(() => redrawIn(REDRAW_AFTER_MS));
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [page]);
  return drawn;
}

export const PageThumbnail = memo(function PageThumbnail({ page }: { page: OpenPage }): ReactElement {
  const { sketch, imageUri } = useSketch(page) ?? {};
  const { width, height } = sketch ?? PAGE_SIZE;
  return (
    <Svg {...THUMBNAIL} viewBox={`0 0 ${width} ${height}`}>
      {imageUri && (
        <Image {...BACKGROUND_AREA} href={{ uri: imageUri }} preserveAspectRatio="xMinYMin meet" />
      )}
      {sketch?.lines.map(([color, path]) => (
        <Path
          key={color}
          d={path}
          fill="none"
          stroke={color}
          strokeLinecap="round"
          strokeWidth={(LINE_POINTS * width) / THUMBNAIL.width}
        />
      ))}
    </Svg>
  );
});
