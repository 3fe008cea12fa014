import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

interface BackupExclusionModule {
  excludeFromBackup(uri: string): void;
}

/**
 * Keeps the existing file or directory at `uri` out of iCloud and computer backups. Does nothing on
 * Android, where the manifest's backup rules exclude all app data.
 */
export function excludeFromBackup(uri: string): void {
  if (Platform.OS === 'ios') {
    requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeFromBackup(uri);
  }
}
