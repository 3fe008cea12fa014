import { useRef, useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stacks';
import type { ImageSource } from '@/services/imagePicker';
import { useServices } from '@/services/ServicesContext';

interface PickFailure {
  status: 'denied' | 'failed';
  source: ImageSource;
}

const FAILURE_TEXTS = {
  denied: {
    camera: {
      title: 'Camera access is off',
      message: 'To take a photo, allow Evenfall to use the camera in your phone’s settings.',
    },
    library: {
      title: 'Photo access is off',
      message: 'To choose a photo, allow Evenfall to use your photos in your phone’s settings.',
    },
  },
  failed: {
    camera: {
      title: 'Couldn’t take that photo',
      message: 'Nothing was added. Check that this phone has free space, then try again.',
    },
    library: {
      title: 'Couldn’t open that photo',
      message: 'Nothing was added. Try another photo, or check that this phone has free space.',
    },
  },
};

interface ImageSourceSheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** `uri` is in the cache; the caller must move or delete it. */
  onPicked(uri: string, takenAt?: string): void;
  children?: ReactNode;
}

/** It closes before the picker opens, so it must stay mounted while `isOpen` is false. */
export function ImageSourceSheet({
  onPicked,
  children,
  ...sheetProps
}: ImageSourceSheetProps): ReactElement {
  const { imagePicker, system } = useServices();
  const pendingSource = useRef<ImageSource | null>(null);
  // The failure outlives its sheet, whose text must not change while it fades out.
  const [failure, setFailure] = useState<PickFailure>({ status: 'failed', source: 'library' });
  const [isFailureOpen, setIsFailureOpen] = useState(false);
  const isDenied = failure.status === 'denied';

  function chooseSource(source: ImageSource): void {
    pendingSource.current = source;
    sheetProps.onClose();
  }

  async function pickPendingImage(): Promise<void> {
    const source = pendingSource.current;
    pendingSource.current = null;
    if (!source) return;
    const result = await imagePicker.pickImage(source);
    if (result.status === 'picked') {
      onPicked(result.uri, result.takenAt);
    } else if (result.status !== 'cancelled') {
      setFailure({ status: result.status, source });
      setIsFailureOpen(true);
    }
  }

  function resolveFailure(): void {
    if (isDenied) system.openSettings();
    else pendingSource.current = failure.source;
    setIsFailureOpen(false);
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        onClosed={pickPendingImage}
        footer={
          <Column gap="sm">
            <Button
              label="Take photo"
              icon="camera-outline"
              onPress={() => chooseSource('camera')}
            />
            <Button
              label="Choose from library"
              icon="images-outline"
              variant="secondary"
              onPress={() => chooseSource('library')}
            />
          </Column>
        }
      >
        {children}
      </Sheet>
      <ConfirmSheet
        {...FAILURE_TEXTS[failure.status][failure.source]}
        isOpen={isFailureOpen}
        confirmLabel={isDenied ? 'Open settings' : 'Try again'}
        cancelLabel="Not now"
        onConfirm={resolveFailure}
        onClose={() => setIsFailureOpen(false)}
        onClosed={pickPendingImage}
      />
    </>
  );
}
