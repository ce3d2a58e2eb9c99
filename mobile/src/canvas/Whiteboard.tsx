import type { Board, InkPage } from '@whiteboard/ink';
import { useEffect, useRef, type ReactElement } from 'react';
import type { Background } from './background';
import { InkSurface } from './InkSurface';
import type { InkSurfaceHandle } from './inkSurfaceProps';
import { PageRenderer, type OverlayPainter } from './pageRenderer';

interface Props {
  board: Board;
  page: InkPage | undefined;
  background: Background | undefined;
  overlay: OverlayPainter | undefined;
  label: string;
  active: boolean;
}

/** Fills its parent with the page. Writing, panning and zooming cause no render of it. */
export function Whiteboard({ board, page, background, overlay, label, active }: Props): ReactElement {
  const surface = useRef<InkSurfaceHandle>(null);
  const renderer = useRef<PageRenderer>(undefined);

  useEffect(() => {
    if (!page) return;
    const created = new PageRenderer(board, page, (draw) => surface.current?.present(draw));
    renderer.current = created;
    return () => {
      renderer.current = undefined;
      created.dispose();
    };
  }, [board, page]);
  useEffect(() => renderer.current?.setBackground(background), [board, page, background]);
  useEffect(() => renderer.current?.setOverlay(overlay), [board, page, overlay]);

  return <InkSurface ref={surface} board={board} label={label} active={active} />;
}
