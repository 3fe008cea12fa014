import { hasRecords, parseDocument } from '@/engine/document';
import type { FileStore } from '@/services/fileStore';
import type { LogDocument } from '@/types/document';

export const RECOVERY_COPY_PATH = 'recovery.json';

/** Resolves to null when there is no valid copy. Never rejects. */
export async function readRecoveryCopy(files: FileStore): Promise<LogDocument | null> {
  const bytes = await files.readPrivateFile(RECOVERY_COPY_PATH).catch(() => null);
  if (bytes === null) return null;
  const result = parseDocument(new TextDecoder().decode(bytes));
  return result.ok ? result.document : null;
}

/** A log without records has no copy. A document that would not load never replaces the copy. */
export async function updateRecoveryCopy(
  files: FileStore,
  document: LogDocument,
  { isValidated }: { isValidated: boolean },
): Promise<void> {
  if (!hasRecords(document)) return files.deletePrivateFile(RECOVERY_COPY_PATH);
  const json = JSON.stringify(document);
  if (!isValidated && !parseDocument(json).ok) return;
  await files.writePrivateFile(RECOVERY_COPY_PATH, new TextEncoder().encode(json));
}
