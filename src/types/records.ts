import * as v from 'valibot';

import { MAX_AMOUNT, MAX_LOT_LENGTH, MAX_NAME_LENGTH } from './limits';
import {
  calendarDateSchema,
  currencySchema,
  durationDaysSchema,
  idSchema,
  imagePathSchema,
  nameSchema,
  notesSchema,
  timestampSchema,
} from './primitives';
import { productCategorySchema, unitTypeSchema } from './product';
import { ZONE_IDS } from './zone';

const zoneIdSchema = v.picklist(ZONE_IDS);

export const providerSchema = v.object({
  id: idSchema,
  name: nameSchema,
  clinic: v.nullable(v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH))),
  notes: v.nullable(notesSchema),
  createdAt: timestampSchema,
});

export const treatmentSchema = v.object({
  id: idSchema,
  date: calendarDateSchema,
  /** Null is shown as "Unspecified". */
  providerId: v.nullable(idSchema),
  notes: v.nullable(notesSchema),
  receiptImageUri: v.nullable(imagePathSchema),
  isTouchUp: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const zoneTreatmentSchema = v.object({
  id: idSchema,
  treatmentId: idSchema,
  zoneId: zoneIdSchema,
  productId: idSchema,
  /** Null when the user was not told the amount. */
  amount: v.nullable(v.pipe(v.number(), v.gtValue(0), v.maxValue(MAX_AMOUNT))),
  unitType: unitTypeSchema,
  /** In the minor unit of `currency`: JPY has 0 digits, KWD has 3. */
  priceCents: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  currency: currencySchema,
  lotNumber: v.nullable(v.pipe(v.string(), v.maxLength(MAX_LOT_LENGTH))),
  /** The date on which the user reported that the result wore off. */
  endedOn: v.nullable(calendarDateSchema),
});

export const durationOverrideSchema = v.object({
  zoneId: zoneIdSchema,
  category: productCategorySchema,
  days: durationDaysSchema,
});

export const photoSchema = v.object({
  id: idSchema,
  treatmentId: idSchema,
  zoneId: v.nullable(zoneIdSchema),
  kind: v.picklist(['before', 'after']),
  takenAt: timestampSchema,
  fileUri: imagePathSchema,
});

export type Provider = v.InferOutput<typeof providerSchema>;
export type Treatment = v.InferOutput<typeof treatmentSchema>;
export type ZoneTreatment = v.InferOutput<typeof zoneTreatmentSchema>;
export type DurationOverride = v.InferOutput<typeof durationOverrideSchema>;
export type Photo = v.InferOutput<typeof photoSchema>;
