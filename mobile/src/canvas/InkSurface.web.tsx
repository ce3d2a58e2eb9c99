import type { Board } from '@whiteboard/ink';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { openScreen, type BrowserScreen } from './browserScreen';
import type { InkSurfaceProps } from './inkSurfaceProps';
import { attachPointers, attachShortcuts } from './pointerAdapter';

const HOST: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'hidden',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
  cursor: 'crosshair',
  outline: 'none',
};

/** Sizing a canvas clears it, so that waits for the frame that fills it again. */
function fit(canvas: HTMLCanvasElement, { camera: { viewport } }: Board) {
  const width = Math.ceil(viewport.width * viewport.pixelRatio);
  const height = Math.ceil(viewport.height * viewport.pixelRatio);
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  const cssWidth = `${width / viewport.pixelRatio}px`;
  if (canvas.style.width !== cssWidth) canvas.style.width = cssWidth;
}

/** What the last frame showed, for browser tests and the benchmark. */
function describe({ dataset }: HTMLElement, { camera, page }: Board) {
  const { scale, offsetX, offsetY } = camera.transform;
  const facts = {
    view: `${scale} ${offsetX} ${offsetY}`,
    strokes: `${page?.strokeCount}`,
    points: `${page?.pointCount}`,
  };
  for (const [name, value] of Object.entries(facts)) if (dataset[name] !== value) dataset[name] = value;
}

export function InkSurface({ ref, board, label, active }: InkSurfaceProps): ReactElement {
  const host = useRef<HTMLDivElement>(null);
  const shown = useRef<{ canvas: HTMLCanvasElement; screen: BrowserScreen }>(undefined);
  const [contextsLost, setContextsLost] = useState(0);

  useEffect(() => attachPointers(host.current!, board), [board]);
  useEffect(() => (active ? attachShortcuts(host.current!, board) : undefined), [active, board]);

  useEffect(() => {
    const element = host.current!;
    const canvas = element.appendChild(document.createElement('canvas'));
    const screen = openScreen(canvas);
    shown.current = { canvas, screen };
    canvas.style.display = 'block';
    // Tiles live in main memory, so a fresh canvas is all that a lost GPU context needs.
    const replace = () => setContextsLost((count) => count + 1);
    canvas.addEventListener('webglcontextlost', replace);
    const measure = () =>
      board.camera.resize({
        width: element.clientWidth,
        height: element.clientHeight,
        pixelRatio: devicePixelRatio,
      });
    const observer = new ResizeObserver(measure);
    observer.observe(element);
    measure();
    return () => {
      shown.current = undefined;
      observer.disconnect();
      canvas.removeEventListener('webglcontextlost', replace);
      canvas.remove();
      screen.dispose();
    };
  }, [board, contextsLost]);

  useImperativeHandle(
    ref,
    () => ({
      present(draw) {
        if (!shown.current || !host.current) return;
        fit(shown.current.canvas, board);
        shown.current.screen.present(draw);
        describe(host.current, board);
      },
    }),
    [board],
  );

  return <div ref={host} role="img" aria-label={label} tabIndex={0} style={HOST} />;
}
