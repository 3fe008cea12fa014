/** Every zone, in catalogue order. */
export const ZONE_IDS = [
  'forehead',
  'glabella',
  'browL',
  'browR',
  'templeL',
  'templeR',
  'crowsFeetL',
  'crowsFeetR',
  'underEyeL',
  'underEyeR',
  'nose',
  'cheekL',
  'cheekR',
  'nasolabialL',
  'nasolabialR',
  'upperLip',
  'lips',
  'marionetteL',
  'marionetteR',
  'chin',
  'masseterL',
  'masseterR',
  'jawlineL',
  'jawlineR',
  'neck',
  'preauricularL',
  'preauricularR',
  'neckSideL',
  'neckSideR',
  'underChin',
] as const;

export type ZoneId = (typeof ZONE_IDS)[number];

export type FaceView = 'front' | 'left' | 'right';

/** One unpaired zone, or a left/right pair. */
export interface ZoneArea {
  label: string;
  /** The label of both sides together; null for an unpaired zone. */
  pairLabel: string | null;
  hint: string | null;
  /** For a pair, the left side comes first. */
  zones: { id: ZoneId; views: FaceView[] }[];
  /** Other names for the area, as printed on receipts. */
  aliases: string[];
}

export interface Zone {
  id: ZoneId;
  /** Includes the side, as in "Left cheek". */
  label: string;
  /** The first view that draws the zone. */
  view: FaceView;
  views: FaceView[];
  area: ZoneArea;
  oppositeZoneId: ZoneId | null;
}

export const TREATED_ZONE_STATES = ['fresh', 'fading', 'wornOff'] as const;

export type TreatedZoneState = (typeof TREATED_ZONE_STATES)[number];
