import * as v from 'valibot';

import { productSchema } from './product';
import {
  durationOverrideSchema,
  photoSchema,
  providerSchema,
  treatmentSchema,
  zoneTreatmentSchema,
} from './records';
import { settingsSchema } from './settings';

export const SCHEMA_VERSION = 1;

export const documentSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  settings: settingsSchema,
  providers: v.array(providerSchema),
  customProducts: v.array(productSchema),
  treatments: v.array(treatmentSchema),
  zoneTreatments: v.array(zoneTreatmentSchema),
  durationOverrides: v.array(durationOverrideSchema),
  photos: v.array(photoSchema),
});

/** All records and settings, stored as one JSON value. */
export type LogDocument = v.InferOutput<typeof documentSchema>;
