import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

interface Guide {
  title: string;
  steps: { icon: IconName; title: string }[];
}

const IOS_GUIDES: Guide[] = [
  {
    title: 'Add to your Home Screen',
    steps: [
      { icon: 'hand-left-outline', title: 'Touch and hold an empty spot' },
      { icon: 'add-outline', title: 'Tap Edit and Add Widget, or tap +' },
      { icon: 'apps-outline', title: 'Choose Evenfall and pick a size' },
    ],
  },
  {
    title: 'Add to your Lock Screen',
    steps: [
      { icon: 'hand-left-outline', title: 'Touch and hold the Lock Screen' },
      { icon: 'options-outline', title: 'Tap Customize, then the widget area' },
      { icon: 'apps-outline', title: 'Choose Evenfall and pick a style' },
    ],
  },
];

const ANDROID_GUIDES: Guide[] = [
  {
    title: 'Add to your home screen',
    steps: [
      { icon: 'hand-left-outline', title: 'Touch and hold an empty spot' },
      { icon: 'apps-outline', title: 'Tap Widgets and find Evenfall' },
      { icon: 'move-outline', title: 'Drag “Next to fade” into place' },
    ],
  },
];

export function WidgetInstructions(): ReactElement {
  const guides = Platform.OS === 'android' ? ANDROID_GUIDES : IOS_GUIDES;
  return (
    <>
      {guides.map(({ title, steps }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {steps.map((step) => (
              <ListRow key={step.title} {...step} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
