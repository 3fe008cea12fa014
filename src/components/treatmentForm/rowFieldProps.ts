import type { DraftRow } from '@/engine/draft/draft';

export interface RowFieldProps {
  index: number;
  row: DraftRow;
  /** The row's zones, which prefix each field's accessibility label. */
  title: string;
}
