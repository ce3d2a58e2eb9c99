import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Image } from 'react-native';
import type { Uploads } from './uploads';

interface PagePicture {
  uri: string;
  aspectRatio: number;
}

const measured = (uri: string): Promise<PagePicture> =>
  new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ uri, aspectRatio: width / height }), reject),
  );

/** A source without pages has no picture. */
export function usePagePicture(
  uploads: Uploads,
  sourceId: string,
  page?: number,
): UseQueryResult<PagePicture> {
  return useQuery({
    queryKey: ['sourcePage', sourceId, page],
    queryFn: ({ signal }) => uploads.pagePicture(sourceId, page ?? 1, signal).then(measured),
    enabled: page !== undefined,
    gcTime: 0,
  });
}
