import { button } from './browser';

export async function choosePicture(page, label: string, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, label).click(),
  ]);
  await chooser.setFiles({ name: 'picture.png', mimeType: 'image/png', buffer });
}
