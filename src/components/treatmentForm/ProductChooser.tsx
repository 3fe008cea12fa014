import { useMemo, type ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { ChoiceRow, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { CATEGORIES } from '@/data/categories';
import { cleanName, findByName } from '@/engine/names';
import { searchProducts, sortProducts, type ProductIndex } from '@/engine/products';
import { useAppSelector } from '@/state/hooks';
import { selectUsedProducts } from '@/state/selectors';
import { PRODUCT_CATEGORIES, type Product } from '@/types/product';

import { CustomProductForm, type ProductEntry } from './CustomProductForm';

const RECENT_PRODUCT_COUNT = 4;
const NO_PRODUCT = { value: 'none', label: 'Choose' };

interface ProductListProps {
  products: Product[];
  selectedId: string | null;
  onChoose(product: Product): void;
}

function ProductRows({ products, selectedId, onChoose }: ProductListProps): ReactElement {
  return (
    <RowGroup>
      {products.map((product) => (
        <ChoiceRow
          key={product.id}
          role="radio"
          title={product.brandName}
          isChecked={product.id === selectedId}
          accessory={
            <Text variant="caption" tone="subtle">
              {CATEGORIES[product.category].label}
            </Text>
          }
          onPress={() => onChoose(product)}
        />
      ))}
    </RowGroup>
  );
}

/** One picker per category, which keeps each wheel or dialog short. */
function ProductPickers({ products, selectedId, onChoose }: ProductListProps): ReactElement[] {
  return PRODUCT_CATEGORIES.map((category) => {
    const choices = products.filter((product) => product.category === category);
    const findChoice = (id: string | null): Product | undefined =>
      choices.find((product) => product.id === id);
    return (
      <SelectField
        key={category}
        label={CATEGORIES[category].label}
        options={[
          NO_PRODUCT,
          ...choices.map(({ id, brandName }) => ({ value: id, label: brandName })),
        ]}
        value={findChoice(selectedId)?.id ?? NO_PRODUCT.value}
        onChange={(productId) => {
          const product = findChoice(productId);
          if (product) onChoose(product);
        }}
      />
    );
  });
}

interface ProductChooserProps extends Omit<ProductListProps, 'products'> {
  products: ProductIndex;
  entry: ProductEntry;
  onEntryChange(entry: ProductEntry): void;
}

export function ProductChooser({
  products,
  entry,
  onEntryChange,
  ...listProps
}: ProductChooserProps): ReactElement {
  const recentProducts = useAppSelector(selectUsedProducts).slice(0, RECENT_PRODUCT_COUNT);
  const sortedProducts = useMemo(() => sortProducts(products.values()), [products]);
  const name = cleanName(entry.name);
  const matches = name === '' ? [] : searchProducts(sortedProducts, name);
  // A custom name can be added again, which is the only way to correct its category.
  const canAddName =
    name !== '' && !findByName(matches, name, (product) => product.brandName)?.isBuiltIn;

  if (entry.isCreating) {
    return (
      <CustomProductForm
        entry={entry}
        onEntryChange={onEntryChange}
        products={sortedProducts}
        onCreate={listProps.onChoose}
      />
    );
  }
  return (
    <>
      <TextField
        label="Search or add your own"
        placeholder="Product name"
        icon="search"
        autoCapitalize="words"
        autoCorrect={false}
        value={entry.name}
        onChangeText={(text) => onEntryChange({ ...entry, name: text })}
      />
      {matches.length > 0 && <ProductRows products={matches} {...listProps} />}
      {canAddName && (
        <RowGroup>
          <ListRow
            icon="add"
            title={`Add “${name}”`}
            onPress={() => onEntryChange({ ...entry, isCreating: true })}
          />
        </RowGroup>
      )}
      {name === '' && recentProducts.length > 0 && (
        <Section title="Recent">
          <ProductRows products={recentProducts} {...listProps} />
        </Section>
      )}
      {name === '' && (
        <Section title="All products">
          <ProductPickers products={sortedProducts} {...listProps} />
        </Section>
      )}
    </>
  );
}
