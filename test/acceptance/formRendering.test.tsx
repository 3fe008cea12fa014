import { screen } from 'expo-router/testing-library';

import { buildTreatment } from '../builders';
import { renderApp } from '../renderApp';

const mockRenders = [];

jest.mock('@/components/faceMap/FaceDrawing', () => ({
  ...jest.requireActual('@/components/faceMap/FaceDrawing'),
  FaceDrawing: () => void mockRenders.push('face map'),
}));
jest.mock('@/components/ui/FieldFrame', () => {
  const actual = jest.requireActual('@/components/ui/FieldFrame');
  return {
    ...actual,
    FieldFrame(props) {
      const inputLabel = props.children.props['aria-label'];
      if (inputLabel) mockRenders.push(inputLabel);
      return actual.FieldFrame(props);
    },
  };
});

it.each(['Glabella amount', 'Glabella price'])(
  'typing in "%s" re-renders neither the face map nor other rows',
  async (fieldLabel) => {
    const treatments = [buildTreatment({ id: 'visit', zones: ['forehead', 'glabella', 'chin'] })];
    const { user } = await renderApp({ url: '/log?repeat=visit', treatments });
    mockRenders.length = 0;

    await user.type(screen.getByLabelText(fieldLabel), '12');

    expect(new Set(mockRenders)).toEqual(new Set(['Glabella amount', 'Glabella price']));
  },
);
