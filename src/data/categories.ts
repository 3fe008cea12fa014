import type { ProductCategory, UnitType } from '@/types/product';

interface CategoryDefinition {
  label: string;
  defaultDurationDays: number;
  /** The first entry is the default. */
  unitTypes: [UnitType, ...UnitType[]];
}

export const CATEGORIES: Readonly<Record<ProductCategory, CategoryDefinition>> = {
  neurotoxin: { label: 'Neurotoxin', defaultDurationDays: 90, unitTypes: ['units'] },
  filler: { label: 'Filler', defaultDurationDays: 365, unitTypes: ['mL', 'syringe'] },
  biostimulator: {
    label: 'Biostimulator',
    defaultDurationDays: 540,
    unitTypes: ['syringe', 'vial', 'mL'],
  },
};
