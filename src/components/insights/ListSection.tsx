import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';

const COLLAPSED_ITEM_COUNT = 5;

interface ListSectionProps<Item> {
  title: string;
  items: Item[];
  renderItem(item: Item, index: number): ReactElement;
  footnote?: string;
}

/** A titled card that shows its first items until the user asks for all of them. */
export function ListSection<Item>({
  title,
  items,
  renderItem,
  footnote,
}: ListSectionProps<Item>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = isExpanded ? 'Show fewer' : `Show all ${items.length}`;
  const toggle = items.length > COLLAPSED_ITEM_COUNT && (
    <TextButton
      label={toggleLabel}
      accessibilityLabel={`${title}: ${toggleLabel}`}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <Section title={title} action={toggle}>
      <Card style={styles.card}>
        {(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)).map(renderItem)}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" tone="subtle">
          {footnote}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
