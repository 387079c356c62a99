import type { Files, PickedFile, SharedFile } from '@/services/services';

import { usePreviewStore } from '../preview.store';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    appendTo: (formData, fieldName) => formData.append(fieldName, file),
  };
}

function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.oncancel = () => resolve(null);
    input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
    input.click();
  });
}

function shareFile(file: SharedFile): Promise<void> {
  usePreviewStore.setState((state) => ({ sharedFiles: [...state.sharedFiles, file] }));
  return Promise.resolve();
}

export const previewFiles: Files = {
  pickFile,
  shareFile,
  // A browser cannot print to a file, so the preview shares the HTML that the PDF is made from.
  sharePdf: (name, html) =>
    shareFile({
      name: `${name}.html`,
      mimeType: 'text/html',
      bytes: new TextEncoder().encode(html),
    }),
};
