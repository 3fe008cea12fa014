import { memo, useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, Path, Pattern } from 'react-native-svg';

import { FACE_MAP_STYLES, HATCH_TILE, type ZoneAppearance } from '@/constants/faceMapStyles';
import { useColors, useScheme } from '@/constants/theme';
import { FACE_HEIGHT, FACE_WIDTH } from '@/data/faceGeometry';
import { FACE_DRAWINGS, THUMBNAIL_DRAWINGS } from '@/engine/faceDrawings';
import type { FaceLayer } from '@/types/faceGeometry';
import type { FaceView, ZoneId } from '@/types/zone';

const FULL_VIEW_BOX = `0 0 ${FACE_WIDTH} ${FACE_HEIGHT}`;

const THUMBNAIL_VIEW_BOXES: Record<FaceView, string> = {
  front: '37 52 286 338',
  right: '70 52 286 338',
  left: '4 52 286 338',
};

const Layers = memo(function Layers({ layers }: { layers: FaceLayer[] }): ReactElement[] {
  const { roles } = FACE_MAP_STYLES[useScheme()];
  return layers.map(({ id, role, d, strokeWidth }) => {
    const { color, opacity } = roles[role];
    const paint = strokeWidth
      ? { fill: 'none', stroke: color, strokeOpacity: opacity, strokeWidth }
      : { fill: color, fillOpacity: opacity };
    return <Path key={id} d={d} {...paint} />;
  });
});

const ZonePath = memo(function ZonePath(props: {
  d: string;
  appearance: ZoneAppearance;
  hatchId: string;
}): ReactElement {
  const { zones } = FACE_MAP_STYLES[useScheme()];
  return (
    <>
      <Path d={props.d} {...zones[props.appearance]} />
      {props.appearance === 'fading' && <Path d={props.d} fill={`url(#${props.hatchId})`} />}
    </>
  );
});

export function HatchPattern({ id }: { id: string }): ReactElement {
  const { hatch } = FACE_MAP_STYLES[useScheme()];
  return (
    <Defs>
      <Pattern
        id={id}
        patternUnits="userSpaceOnUse"
        width={HATCH_TILE.size}
        height={HATCH_TILE.size}
      >
        <Path d={HATCH_TILE.d} {...hatch} />
      </Pattern>
    </Defs>
  );
}

export interface FaceDrawingProps {
  view: FaceView;
  appearances: ReadonlyMap<ZoneId, ZoneAppearance>;
  /** For zones that `appearances` omits. Without it they are not drawn. */
  defaultAppearance?: ZoneAppearance;
  hasHalo?: boolean;
  /** Draws the simplified artwork, cropped to the face. */
  isThumbnail?: boolean;
}

/** The artwork with its zones, scaled to fill its parent. */
export function FaceDrawing({
  view,
  appearances,
  defaultAppearance,
  hasHalo = false,
  isThumbnail = false,
}: FaceDrawingProps): ReactElement {
  const { halo } = useColors();
  const hatchId = useId();
  const { transform, baseLayers, zones, lineLayers } = (
    isThumbnail ? THUMBNAIL_DRAWINGS : FACE_DRAWINGS
  )[view];
  const viewBox = isThumbnail ? THUMBNAIL_VIEW_BOXES[view] : FULL_VIEW_BOX;
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={viewBox}>
      {[...appearances.values()].includes('fading') && <HatchPattern id={hatchId} />}
      {hasHalo && (
        <Circle cx={FACE_WIDTH / 2} cy={FACE_HEIGHT / 2} r={FACE_WIDTH / 2} fill={halo} />
      )}
      <G transform={transform} strokeLinecap="round" strokeLinejoin="round">
        <Layers layers={baseLayers} />
        {zones.map(({ id, d }) => {
          const appearance = appearances.get(id) ?? defaultAppearance;
          return (
            appearance && <ZonePath key={id} d={d} appearance={appearance} hatchId={hatchId} />
          );
        })}
        <Layers layers={lineLayers} />
      </G>
    </Svg>
  );
}
