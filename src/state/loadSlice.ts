import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DocumentFault } from '@/engine/document';

import { documentLoaded } from './events';

/** `missing`: storage holds no document, but the private directory shows that there was one. */
export type LoadFault = DocumentFault | 'unreadable' | 'missing';

export type LoadState = { status: 'loading' | 'ready' } | { status: 'failed'; fault: LoadFault };

const loadSlice = createSlice({
  name: 'load',
  initialState: { status: 'loading' } as LoadState,
  reducers: {
    loadFailed: (_state, { payload }: PayloadAction<LoadFault>): LoadState => ({
      status: 'failed',
      fault: payload,
    }),
  },
  extraReducers(builder) {
    builder.addCase(documentLoaded, (): LoadState => ({ status: 'ready' }));
  },
});

export const { loadFailed } = loadSlice.actions;
export const loadReducer = loadSlice.reducer;
