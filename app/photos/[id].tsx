import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DeleteImageSheet } from '@/components/photos/DeleteImageSheet';
import { EdgeOnlyBackGesture } from '@/components/photos/EdgeOnlyBackGesture';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useAppSelector } from '@/state/hooks';
import { selectVisitPhoto } from '@/state/photoSelectors';
import { deletePhoto } from '@/state/photoThunks';

export default function PhotoScreen(): ReactElement {
  const [photoId, setPhotoId] = useState(useLocalSearchParams<{ id: string }>().id);
  const photo = useAppSelector((state) => selectVisitPhoto(state, photoId));
  const [isDeleting, setIsDeleting] = useState(false);

  if (!photo && !isDeleting) return <NotFoundScreen />;
  return (
    <>
      <EdgeOnlyBackGesture />
      {photo && (
        <PhotoViewer
          photo={photo}
          onSelect={({ id }) => setPhotoId(id)}
          onDelete={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && (
        <DeleteImageSheet
          noun="photo"
          deleteImage={deletePhoto(photoId)}
          onCancelled={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
