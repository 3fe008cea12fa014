import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FACE_WIDTH } from '@/data/faceGeometry';
import { FACE_DRAWINGS } from '@/engine/faceDrawings';

import { settleApp } from './renderApp';

/** Presses the button whose accessible name is `name`, and lets the resulting work finish. */
export async function pressButton(user, name) {
  await user.press(screen.getByRole('button', { name }));
  await settleApp();
}

/** Presses the button twice, with no render between the presses. */
export async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await settleApp();
}

/** Replaces the text of the field whose label is `label`, then leaves the field. */
export async function enterText(user, label, text) {
  await user.paste(screen.getByLabelText(label), text);
  await settleApp();
}

export async function toggleSwitch(label) {
  fireEvent.press(screen.getByRole('switch', { name: label }));
  await settleApp();
}

/** Chooses `optionLabel` in the platform's picker whose label is `label`. */
export async function chooseOption(user, label, optionLabel) {
  if (Platform.OS === 'ios') await pressButton(user, new RegExp(`^${label}, `));
  const picker = screen.UNSAFE_root.findAll(
    ({ props }) => props.accessibilityLabel === label && props.onValueChange && props.children,
  ).at(-1);
  const item = picker.props.children.find(({ props }) => props.label === optionLabel);
  if (!item) throw new Error(`picker "${label}" has no option "${optionLabel}"`);
  await act(async () => picker.props.onValueChange(item.props.value));
  if (Platform.OS === 'ios') await pressButton(user, 'Done');
  await settleApp();
}

/** Opens the date field whose label is `label` and picks `date`. */
export async function chooseDate(user, services, label, date) {
  await pressButton(user, new RegExp(`^${label}, `));
  const [{ onChange }] = services.datePicker.openDialog.mock.lastCall;
  await act(async () => onChange(date));
}

/** Taps the centre of `zoneId` on the most recently rendered face map. */
export async function tapZone(zoneId, view = 'front') {
  const { width } = Object.assign({}, ...screen.getByLabelText(/^Face map/).props.style);
  const [x, y] = FACE_DRAWINGS[view].zones.find((shape) => shape.id === zoneId).center;
  const scale = width / FACE_WIDTH;
  const point = { x: (view === 'left' ? FACE_WIDTH - x : x) * scale, y: y * scale };
  await act(async () => fireGestureHandler(getByGestureTestId('faceMapTap'), [point]));
  await settleApp();
}
