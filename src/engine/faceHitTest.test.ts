import { FACE_DRAWINGS } from './faceDrawings';
import { findZoneAt } from './faceHitTest';

describe.each(['front', 'left', 'right'])('the %s view', (view) => {
  const { zones } = FACE_DRAWINGS[view];

  it.each(zones)('finds $id at its centre without any tolerance', ({ id, center: [x, y] }) => {
    expect(findZoneAt(view, [view === 'left' ? 360 - x : x, y], -1)).toBe(id);
  });
});

it('prefers the containing zone to a nearer centre', () => {
  expect(findZoneAt('front', [114, 125], 22)).toBe('forehead');
});

it('finds the nearest centre within the tolerance', () => {
  expect(findZoneAt('front', [67, 192], 22)).toBe('crowsFeetL');
});

it('finds nothing beyond the tolerance', () => {
  expect(findZoneAt('front', [65, 192], 22)).toBeNull();
});
