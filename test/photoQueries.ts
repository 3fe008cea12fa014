import { Image } from 'expo-image';
import { screen } from 'expo-router/testing-library';

export const getImages = () => screen.UNSAFE_getAllByType(Image);
export const listImageUris = () => getImages().map((image) => image.props.source.uri);
export const listTileLabels = () =>
  screen
    .queryAllByRole('button', { name: / photo, / })
    .map((tile) => tile.props.accessibilityLabel);
