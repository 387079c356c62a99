import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Files, PickedFile, SharedFile } from '../services';

async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
  if (!asset) return null;
  const { uri, name, mimeType = 'application/octet-stream' } = asset;
  return {
    name,
    sizeBytes: asset.size ?? new File(uri).size,
    // React Native uploads a local file from this object, which the DOM types do not describe.
    appendTo: (formData, fieldName) =>
      formData.append(fieldName, { uri, name, type: mimeType } as unknown as Blob),
  };
}

async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

async function sharePdf(name: string, html: string): Promise<void> {
  // expo-print gives its output a random name, which the recipient would see.
  const printedFile = new File((await printToFileAsync({ html })).uri);
  const bytes = await printedFile.bytes();
  printedFile.delete();
  const fileName = name.endsWith('.pdf') ? name : `${name}.pdf`;
  await shareFile({ name: fileName, mimeType: 'application/pdf', bytes });
}

export const files: Files = { pickFile, shareFile, sharePdf };
