import { useEffect, useState } from 'react';
import { loadBackground, type Background } from '../../canvas/background';
import { i18n } from '../../lib/i18n';
import { notify } from '../../lib/notify';

/** The decoded image at a path, held only while it is shown. */
export function useBackground(path: string | null | undefined): Background | undefined {
  const [loaded, setLoaded] = useState<{ path: string; background: Background }>();
  useEffect(() => {
    if (!path) return;
    let wanted = true;
    const loading = loadBackground(path).then(
      (background) => {
        if (wanted) setLoaded({ path, background });
        return background;
      },
      () => void notify(i18n.t('notebook:pages.imageFailed'), 'danger'),
    );
    return () => {
      wanted = false;
      setLoaded(undefined);
      void loading.then((background) => background?.image.dispose());
    };
  }, [path]);
  return loaded && loaded.path === path ? loaded.background : undefined;
}
