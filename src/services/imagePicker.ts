export type ImageSource = 'camera' | 'library';

export type PickImageResult =
  | {
      status: 'picked';
      uri: string;
      /** The capture time as an ISO timestamp; absent when the image does not record one. */
      takenAt?: string;
    }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'failed' };

export interface ImagePicker {
  /**
   * A picked image is an upright JPEG in the cache, at most 2,048 pixels on its long edge and
   * without metadata. The caller must move or delete it. Never rejects.
   */
  pickImage(source: ImageSource): Promise<PickImageResult>;
  /**
   * Deletes the image of a pick that Android interrupted by destroying the activity. The screen
   * that asked for it no longer exists. Never rejects.
   */
  discardInterruptedPick(): Promise<void>;
}
