import type { ReactElement } from 'react';

import type { Option } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { FaceView } from '@/types/zone';

const VIEW_OPTIONS: Option<FaceView>[] = [
  { value: 'left', label: 'Left' },
  { value: 'front', label: 'Front' },
  { value: 'right', label: 'Right' },
];

interface FaceViewControlProps {
  value: FaceView;
  onChange(view: FaceView): void;
  isSunken?: boolean;
  isCompact?: boolean;
}

export function FaceViewControl(props: FaceViewControlProps): ReactElement {
  return <SegmentedControl label="Face view" options={VIEW_OPTIONS} {...props} />;
}
