import { LIMITS, type TutorRequest } from '@whiteboard/contract';
import type { Picture } from '@whiteboard/contract/model';
import type { Pictures } from '@whiteboard/tutor';
import { imageDimensionsFromData } from 'image-dimensions';
import { ApiError } from '../http/ApiError';

const DATA_URL_PREFIX = /^data:[\w/+.-]{0,40};base64,/;

function pictureOf(field: string, encoded: string): Picture {
  const bytes = Buffer.from(encoded.replace(DATA_URL_PREFIX, ''), 'base64');
  if (bytes.length > LIMITS.imageBytes) {
    throw new ApiError('invalid_image', `${field}: the picture is over ${LIMITS.imageBytes / 2 ** 20} MB`);
  }
  const header = imageDimensionsFromData(new Uint8Array(bytes));
  const isAccepted = header?.type === 'png' || header?.type === 'jpeg' || header?.type === 'webp';
  if (!isAccepted || header.width * header.height === 0) {
    throw new ApiError('invalid_image', `${field}: this is not a PNG, JPEG or WebP picture in base64`);
  }
  if (Math.max(header.width, header.height) > LIMITS.imageSide) {
    throw new ApiError('invalid_image', `${field}: the picture is over ${LIMITS.imageSide} pixels on a side`);
  }
  // Encoded afresh, because the SDK would download a string that parses as a URL.
  return { base64: bytes.toString('base64'), mediaType: `image/${header.type}` as Picture['mediaType'] };
}

/** Checks each picture's header and size. The server never decodes the pixels. */
export function picturesOf({ image, photo, pageRefs }: TutorRequest): Pictures {
  if (Array.isArray(image) && image.length > 0 && image.length !== pageRefs.length) {
    throw new ApiError('invalid_request', 'image: send one picture for each of pageRefs');
  }
  const images = [image ?? []].flat();
  const ink = new Map<string, Picture>();
  pageRefs.forEach(({ pageId }, index) => {
    if (images[index] !== undefined) ink.set(pageId, pictureOf('image', images[index]));
  });
  return { ink, photo: photo === undefined ? undefined : pictureOf('photo', photo) };
}
