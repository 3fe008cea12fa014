import { CATEGORIES } from '@/data/categories';
import { BUILT_IN_PRODUCTS } from '@/data/products';
import type { Product } from '@/types/product';

import { indexById } from './collections';
import { cleanName, compareNames, normalizeName } from './names';

export type ProductIndex = ReadonlyMap<string, Product>;

export function buildProductIndex(customProducts: readonly Product[]): ProductIndex {
  return indexById([...BUILT_IN_PRODUCTS, ...customProducts]);
}

export function getProduct(products: ProductIndex, productId: string): Product {
  const product = products.get(productId);
  if (!product) throw new RangeError(`productId "${productId}" is not in the product index`);
  return product;
}

export function sortProducts(products: Iterable<Product>): Product[] {
  return [...products].sort((first, second) => compareNames(first.brandName, second.brandName));
}

/** Keeps the products whose name or aliases contain every word of `query`. */
export function searchProducts(products: readonly Product[], query: string): Product[] {
  const words = normalizeName(query).split(' ');
  return products.filter((product) => {
    const names = normalizeName([product.brandName, ...product.aliases].join(' '));
    return words.every((word) => names.includes(word));
  });
}

export function createCustomProduct(
  fields: Pick<Product, 'id' | 'brandName' | 'category' | 'syringeSizeMl'>,
): Product {
  const brandName = cleanName(fields.brandName);
  const { unitTypes, defaultDurationDays } = CATEGORIES[fields.category];
  return {
    ...fields,
    brandName,
    brandFamily: brandName,
    unitType: unitTypes[0],
    isBuiltIn: false,
    defaultDurationDays,
    aliases: [],
  };
}
