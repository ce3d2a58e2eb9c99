import { useEffect, useState } from 'react';
import { discardTemporary } from '../../storage/temporaryFiles';
import type { Crop } from './cropGeometry';
import { pickPicture, type PictureFault, type PictureSource } from './pickPicture';
import { cropPicture, type Picture } from './picture';

export interface PictureFlow {
  /** Picked, and waiting to be cropped. */
  uncropped: Picture | undefined;
  cropped: Picture | undefined;
  fault: PictureFault | undefined;
  busy: boolean;
  pick(source: PictureSource): Promise<void>;
  confirmCrop(crop: Crop): Promise<void>;
  cancelCrop(): void;
}

/** State for a picture whose file is deleted once it is replaced or the screen closes. */
function useTemporary(): [Picture | undefined, (picture: Picture | undefined) => void] {
  const [picture, setPicture] = useState<Picture>();
  useEffect(() => () => picture && discardTemporary(picture.uri), [picture]);
  return [picture, setPicture];
}

export function usePicture(): PictureFlow {
  const [uncropped, setUncropped] = useTemporary();
  const [cropped, setCropped] = useTemporary();
  const [fault, setFault] = useState<PictureFault>();
  const [busy, setBusy] = useState(false);
  return {
    uncropped,
    cropped,
    fault,
    busy,
    async pick(source) {
      setFault(undefined);
      setBusy(true);
      const picked = await pickPicture(source);
      setUncropped(picked.picture);
      setFault(picked.fault);
      setBusy(false);
    },
    async confirmCrop(crop) {
      if (!uncropped) return;
      setBusy(true);
      await cropPicture(uncropped, crop).then(setCropped, () => setFault('unreadable'));
      setUncropped(undefined);
      setBusy(false);
    },
    cancelCrop: () => setUncropped(undefined),
  };
}
