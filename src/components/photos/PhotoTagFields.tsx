import type { ReactElement } from 'react';

import type { Option } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { getUniqueValues } from '@/engine/collections';
import {
  formatPhotoZone,
  listTreatedZoneIds,
  PHOTO_KIND_LABELS,
  type PhotoKind,
} from '@/engine/photos';
import type { Visit } from '@/engine/visits';
import { isZoneId } from '@/engine/zones';
import type { Photo } from '@/types/records';

const NO_ZONE = 'none';

const KIND_OPTIONS: Option<PhotoKind>[] = [
  { value: 'before', label: PHOTO_KIND_LABELS.before },
  { value: 'after', label: PHOTO_KIND_LABELS.after },
];

export type PhotoTags = Pick<Photo, 'kind' | 'zoneId'>;

interface PhotoTagFieldsProps {
  visit: Visit;
  tags: PhotoTags;
  onChange(tags: PhotoTags): void;
}

export function PhotoTagFields({ visit, tags, onChange }: PhotoTagFieldsProps): ReactElement {
  // Editing the visit can remove the zone that a photo is tagged with.
  const zoneIds = getUniqueValues([null, ...listTreatedZoneIds(visit), tags.zoneId]);
  return (
    <>
      <SegmentedControl
        label="Before or after"
        options={KIND_OPTIONS}
        value={tags.kind}
        onChange={(kind) => onChange({ ...tags, kind })}
      />
      <SelectField
        label="Zone"
        options={zoneIds.map((id) => ({ value: id ?? NO_ZONE, label: formatPhotoZone(id) }))}
        value={tags.zoneId ?? NO_ZONE}
        onChange={(value) => onChange({ ...tags, zoneId: isZoneId(value) ? value : null })}
      />
    </>
  );
}
