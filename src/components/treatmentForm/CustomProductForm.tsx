import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldFrame';
import { ChoiceRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import { CATEGORIES } from '@/data/categories';
import { getProductNameError, getSyringeSizeError } from '@/engine/draft/fieldErrors';
import { findByName } from '@/engine/names';
import { parseAmount } from '@/engine/numberInput';
import { createCustomProduct } from '@/engine/products';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/state/hooks';
import { selectLocale } from '@/state/selectors';
import { PRODUCT_CATEGORIES, type Product, type ProductCategory } from '@/types/product';

/** What the user has typed in the product sheet. The search text is the new product's name. */
export interface ProductEntry {
  name: string;
  isCreating: boolean;
  category: ProductCategory | null;
  sizeText: string;
}

interface CustomProductFormProps {
  entry: ProductEntry;
  onEntryChange(entry: ProductEntry): void;
  products: Product[];
  /** Receives the existing product when one already has the name. */
  onCreate(product: Product): void;
}

export function CustomProductForm({
  entry,
  onEntryChange,
  products,
  onCreate,
}: CustomProductFormProps): ReactElement {
  const { system } = useServices();
  const locale = useAppSelector(selectLocale);
  const { name, category, sizeText } = entry;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasSyringe = category !== null && CATEGORIES[category].unitTypes.includes('syringe');
  const nameError = getProductNameError(name);
  const sizeError = hasSyringe ? getSyringeSizeError(sizeText, locale) : null;

  function submitProduct(): void {
    setIsSubmitted(true);
    if (nameError || sizeError || category === null) return;
    const syringeSizeMl = hasSyringe ? parseAmount(sizeText, { locale }) : null;
    const candidates = products.filter(
      (product) => product.isBuiltIn || product.category === category,
    );
    onCreate(
      findByName(candidates, name, (product) => product.brandName) ??
        createCustomProduct({ id: system.createId(), brandName: name, category, syringeSizeMl }),
    );
  }

  return (
    <>
      <TextField
        label="Product name"
        autoCapitalize="words"
        autoCorrect={false}
        value={name}
        onChangeText={(text) => onEntryChange({ ...entry, name: text })}
        error={isSubmitted ? nameError : null}
      />
      <RowGroup>
        {PRODUCT_CATEGORIES.map((value) => (
          <ChoiceRow
            key={value}
            role="radio"
            title={CATEGORIES[value].label}
            subtitle={`Counts down from ${CATEGORIES[value].defaultDurationDays} days by default`}
            isChecked={value === category}
            onPress={() => onEntryChange({ ...entry, category: value })}
          />
        ))}
      </RowGroup>
      <FieldError message={isSubmitted && category === null ? 'Choose a category.' : null} />
      {hasSyringe && (
        <TextField
          label="Syringe size in mL"
          placeholder="Optional"
          inputMode="decimal"
          value={sizeText}
          onChangeText={(text) => onEntryChange({ ...entry, sizeText: text })}
          error={isSubmitted ? sizeError : null}
        />
      )}
      <Button label="Add product" onPress={submitProduct} />
    </>
  );
}
