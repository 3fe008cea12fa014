import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EdgeOnlyBackGesture } from '@/components/photos/EdgeOnlyBackGesture';
import { PhotoComparison } from '@/components/photos/PhotoComparison';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useAppSelector } from '@/state/hooks';
import { selectVisitPhoto } from '@/state/photoSelectors';

export default function CompareScreen(): ReactElement {
  const params = useLocalSearchParams<{ left: string; right: string }>();
  const left = useAppSelector((state) => selectVisitPhoto(state, params.left));
  const right = useAppSelector((state) => selectVisitPhoto(state, params.right));

  if (!left || !right) return <NotFoundScreen />;
  return (
    <>
      <EdgeOnlyBackGesture />
      <PhotoComparison initialPair={[left, right]} />
    </>
  );
}
