import type { ZoneId } from './zone';

export type LayerRole = 'skin' | 'hair' | 'shade' | 'line' | 'feature';

export type Point = [x: number, y: number];

/** A layer with `strokeWidth` is stroked; any other layer is filled. */
export interface FaceLayer {
  id: string;
  role: LayerRole;
  d: string;
  strokeWidth?: number;
}

/** `d` holds one absolute moveto, then absolute cubic curves, then a closepath. */
export interface ZoneShape {
  id: ZoneId;
  d: string;
  center: Point;
}

export interface FaceGeometry {
  layers: FaceLayer[];
  zones: ZoneShape[];
}
