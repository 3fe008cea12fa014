import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FieldButton } from '@/components/ui/FieldButton';
import { Sheet } from '@/components/ui/Sheet';
import { changeProduct } from '@/engine/draft/rows';
import type { Product } from '@/types/product';

import type { ProductEntry } from './CustomProductForm';
import { useDraftForm } from './DraftForm';
import { ProductChooser } from './ProductChooser';
import type { RowFieldProps } from './rowFieldProps';
import { useDraftProducts } from './useDraftProducts';

const MAX_INLINE_NAME_LENGTH = 10;
const EMPTY_ENTRY: ProductEntry = { name: '', isCreating: false, category: null, sizeText: '' };

export function ProductField({
  index,
  row,
  title,
  hasError,
}: RowFieldProps & { hasError: boolean }): ReactElement {
  const { updateDraft } = useDraftForm();
  const products = useDraftProducts();
  const product = products.get(row.productId ?? '');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [entry, setEntry] = useState(EMPTY_ENTRY);
  // A long name or a unit picker leaves no room beside the product.
  const isInline =
    !product ||
    (product.category === 'neurotoxin' && product.brandName.length <= MAX_INLINE_NAME_LENGTH);

  function chooseProduct(chosen: Product): void {
    updateDraft(({ rows, newProducts }) => ({
      newProducts: products.has(chosen.id) ? newProducts : [...newProducts, chosen],
      rows: changeProduct(rows, index, chosen),
    }));
    setIsSheetOpen(false);
  }

  return (
    <>
      <FieldButton
        isOnCard
        label="Product"
        accessibilityLabel={`${title} product`}
        valueText={product?.brandName ?? null}
        hasError={hasError}
        isHighlighted={row.productId === row.scanned.productId}
        onPress={() => setIsSheetOpen(true)}
        style={isInline ? styles.inline : styles.fullWidth}
      />
      <Sheet
        isTall
        title="Product"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onClosed={() => setEntry(EMPTY_ENTRY)}
      >
        <ProductChooser
          products={products}
          entry={entry}
          onEntryChange={setEntry}
          selectedId={row.productId}
          onChoose={chooseProduct}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  inline: { flexGrow: 3, minWidth: 112 },
  fullWidth: { width: '100%' },
});
