import { ImageFormat, type SkImage } from '@shopify/react-native-skia';
import { LIMITS } from '@whiteboard/contract';
import { boxesOverlap, strokeBounds } from '@whiteboard/ink';
import { planSnapshot } from '@whiteboard/ink/snapshot';
import { loadBackground } from '../../canvas/background';
import { renderPage } from '../../canvas/renderPage';
import type { Snapshot } from '../../storage/tutorRequests';
import type { PageContent } from '../notebook/types';

/** In base64 characters: a page's ink and a photo together aim at under 200 KB. */
const BUDGET = { request: 180_000, photo: 100_000 };
const DENSE_PAGE_SHRINK = 0.75;
const PHOTO_SIDE = 1200;
type Encoding = [ImageFormat, quality: number];
const PNG: Encoding = [ImageFormat.PNG, 100];
const JPEGS = [75, 55, 35].map((quality): Encoding => [ImageFormat.JPEG, quality]);

/** The first encoding that fits the budget, or else the smallest. It disposes of the image. */
function encode(image: SkImage, budget: number, encodings: Encoding[]): string {
  try {
    let smallest = '';
    for (const [format, quality] of encodings) {
      const encoded = image.encodeToBase64(format, quality);
      if (!smallest || encoded.length < smallest.length) smallest = encoded;
      if (smallest.length <= budget) break;
    }
    return smallest;
  } finally {
    image.dispose();
  }
}

/** The student's ink with each line's number beside it, in base64. */
export function inkPicture(
  { ink, lines }: Pick<Snapshot, 'ink' | 'lines'>,
  besidePhoto: boolean,
): string | null {
  const plan = planSnapshot(ink, lines, LIMITS.imageSide);
  if (!plan) return null;
  const budget = BUDGET.request - (besidePhoto ? BUDGET.photo : 0);
  const draw = (shrink: number) =>
    renderPage({ strokes: [...ink, ...plan.numbers], box: plan.crop, scale: plan.scale * shrink });
  const whole = encode(draw(1), budget, [PNG]);
  return whole.length <= budget ? whole : encode(draw(DENSE_PAGE_SHRINK), budget, [PNG, ...JPEGS]);
}

/** Stands in for an empty page of a review, which sends a picture for every page. */
export function blankPicture(): string {
  const image = renderPage({ strokes: [], box: { x: 0, y: 0, width: 64, height: 64 }, scale: 1 });
  return encode(image, BUDGET.request, [PNG]);
}

/** The problem's image with whatever is written on it. The Notebook itself reports one that will not load. */
export async function photoPicture({ backgroundImagePath, strokes }: PageContent): Promise<string | null> {
  const background = backgroundImagePath && (await loadBackground(backgroundImagePath).catch(() => null));
  if (!background) return null;
  const { image, box } = background;
  try {
    const scale = Math.min(image.width() / box.width, PHOTO_SIDE / Math.max(box.width, box.height));
    const onPhoto = strokes.filter((stroke) => boxesOverlap(strokeBounds(stroke), box));
    return encode(renderPage({ strokes: onPhoto, background, box, scale }), BUDGET.photo, JPEGS);
  } finally {
    image.dispose();
  }
}

export function pictureUri(base64: string): string {
  return `data:image/${base64.startsWith('/9j/') ? 'jpeg' : 'png'};base64,${base64}`;
}
