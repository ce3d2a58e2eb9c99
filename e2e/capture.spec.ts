import type { Page } from '@playwright/test';
import { button, expectAccessible, launchApp, openTab } from './support/app';
import { expect, PHONE, test } from './support/fixtures';
import { drag, openNewProblem, radio, startSolving } from './support/problems';

const LOCATION = 'GPS 51.5007N 0.1246W';

/** As a phone held upright stores it: on its side, with orientation 6. Upright, its top half is red. */
async function sidewaysPhoto(page: Page, width: number, height: number): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d')!;
      context.fillStyle = 'blue';
      context.fillRect(0, 0, size.width, size.height);
      context.fillStyle = 'red';
      context.fillRect(0, 0, size.width / 2, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  const orientation = Buffer.from(
    '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
    'hex',
  );
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), orientation, Buffer.from(LOCATION)]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, exif.length + 2]),
    exif,
    jpeg.subarray(2),
  ]);
}

async function choose(page: Page, method: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await radio(page, method).click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** The picture of the open session, from the browser's private file system. */
function storedPicture(page: Page) {
  return page.evaluate(async () => {
    let folder = await navigator.storage.getDirectory();
    for (const name of ['workspace', 'sessions', location.pathname.split('/').pop()!]) {
      folder = await folder.getDirectoryHandle(name);
    }
    const file = await (await folder.getFileHandle('problem.jpeg')).getFile();
    const bitmap = await createImageBitmap(file);
    const context = new OffscreenCanvas(10, 10).getContext('2d')!;
    context.drawImage(bitmap, 0, 0, 10, 10);
    const colourAt = (x: number, y: number) =>
      context.getImageData(x, y, 1, 1).data[0]! > 128 ? 'red' : 'blue';
    const corners = [colourAt(0, 0), colourAt(9, 0), colourAt(0, 9), colourAt(9, 9)];
    return { width: bitmap.width, height: bitmap.height, corners, bytes: await file.text() };
  });
}

test('a sideways 48-megapixel photo is stored upright, smaller and without its location', async ({
  page,
}) => {
  await launchApp(page);
  await openNewProblem(page);
  await choose(page, 'Camera', await sidewaysPhoto(page, 8000, 6000));
  await button(page, 'Use picture').click();
  await startSolving(page);
  const { bytes, ...picture } = await storedPicture(page);
  expect(picture).toEqual({ width: 1536, height: 2048, corners: ['red', 'red', 'blue', 'blue'] });
  expect(bytes.includes(LOCATION) || bytes.includes('Exif')).toBe(false);
});

test.describe('on a phone', () => {
  test.use({ viewport: PHONE });

  test('an unreadable picture leaves no session, and the next is turned and cropped', async ({ page }) => {
    await launchApp(page);
    await openNewProblem(page);
    await choose(page, 'Photo library', Buffer.from('not a picture'));
    await expect(page.getByText('That picture could not be read')).toBeVisible();
    await expect(button(page, 'Start solving')).toBeDisabled();

    await choose(page, 'Photo library', await sidewaysPhoto(page, 800, 600));
    await button(page, 'Rotate right').click();
    await expectAccessible(page);
    await drag(page.getByRole('slider', { name: 'Top left corner' }), 200, 0);
    await button(page, 'Use picture').click();
    await startSolving(page);
    const { width, height, corners } = await storedPicture(page);
    expect({ height, corners }).toEqual({ height: 600, corners: ['red', 'red', 'red', 'red'] });
    expect(width).toBeLessThan(400);

    await openTab(page, 'Workspace');
    await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(2);
  });
});
