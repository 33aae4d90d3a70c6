import type { PickedFile, TextFile } from '../../src/services/services';
import { createElement } from './create-element';

export async function pickFile(): Promise<PickedFile | null> {
  const input = createElement('input', { type: 'file', hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: () => file.bytes(),
    release: () => undefined,
  };
}

/** Downloads the file. */
export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const url = URL.createObjectURL(new Blob([text], { type: mimeType }));
  createElement('a', { href: url, download: name }).click();
  URL.revokeObjectURL(url);
}
