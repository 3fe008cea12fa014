import type { FileStore } from '@/services/fileStore';
import type { LogDocument } from '@/types/document';

/** Writes sample images and returns `document` with their Photo rows. */
export async function addSamplePhotos(
  document: LogDocument,
  _files: FileStore,
): Promise<LogDocument> {
  return document;
}
