import * as v from 'valibot';

import { durationDaysSchema, idSchema, nameSchema } from './primitives';

export const PRODUCT_CATEGORIES = ['neurotoxin', 'filler', 'biostimulator'] as const;

export const productCategorySchema = v.picklist(PRODUCT_CATEGORIES);
export const unitTypeSchema = v.picklist(['units', 'mL', 'syringe', 'vial']);

export const productSchema = v.object({
  id: idSchema,
  brandName: nameSchema,
  /** The "brand" of totals and Insights; null when the brand is unknown. */
  brandFamily: v.nullable(nameSchema),
  category: productCategorySchema,
  unitType: unitTypeSchema,
  isBuiltIn: v.boolean(),
  defaultDurationDays: durationDaysSchema,
  syringeSizeMl: v.nullable(v.pipe(v.number(), v.gtValue(0))),
  aliases: v.array(v.string()),
});

export type ProductCategory = v.InferOutput<typeof productCategorySchema>;
export type UnitType = v.InferOutput<typeof unitTypeSchema>;
export type Product = v.InferOutput<typeof productSchema>;
