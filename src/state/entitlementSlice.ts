import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { parseJson } from '@/engine/document';
import { entitlementSchema, type Entitlement } from '@/types/entitlement';

import { appForegrounded, documentLoaded } from './events';
import { ENTITLEMENT_KEY } from './storageKeys';
import type { AppThunk } from './store';

/** The store reported a change that was made outside the app. */
export const billingUpdated = createAction('entitlement/billingUpdated');

export const isEntitlementCheckTrigger = isAnyOf(documentLoaded, appForegrounded, billingUpdated);

interface EntitlementState {
  cached: Entitlement | null;
  /** True from launch or foreground until the store has answered, failed or timed out. */
  isChecking: boolean;
}

const initialState: EntitlementState = { cached: null, isChecking: false };

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementChanged(draft, { payload }: PayloadAction<Entitlement>) {
      draft.cached = payload;
    },
    entitlementCheckFinished(draft) {
      draft.isChecking = false;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isEntitlementCheckTrigger, (draft) => {
      draft.isChecking = true;
    }),
});

export const { entitlementChanged, entitlementCheckFinished } = entitlementSlice.actions;
export const entitlementReducer = entitlementSlice.reducer;

/** An unreadable cache is ignored, because the next store check replaces it. */
export function loadCachedEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const json = await services.storage.getItem(ENTITLEMENT_KEY).catch(() => null);
    const entitlement = parseJson(json ?? 'null');
    if (v.is(entitlementSchema, entitlement)) dispatch(entitlementChanged(entitlement));
  };
}
