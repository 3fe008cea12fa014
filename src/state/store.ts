import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/services';
import type { LogDocument } from '@/types/document';

import { clockReducer, readClock } from './clockSlice';
import { reduceDocument } from './documentSlice';
import { entitlementReducer } from './entitlementSlice';
import { documentCommitted, documentLoaded } from './events';
import { startListeners } from './listeners';
import { loadReducer } from './loadSlice';
import { notificationsReducer } from './notificationsSlice';
import { createSerialQueue, type SerialQueue } from './serialQueue';

interface ThunkExtra {
  services: Services;
  /** Serializes document writes and every operation on the private directory. */
  enqueueWrite: SerialQueue;
}

const isStoredDocument = isAnyOf(documentLoaded, documentCommitted);

/** The store holds only a document that is also in storage. */
function reduceStoredDocument(state: LogDocument | undefined, action: UnknownAction): LogDocument {
  if (isStoredDocument(action)) return action.payload;
  return state ?? reduceDocument(undefined, action);
}

const rootReducer = combineReducers({
  clock: clockReducer,
  document: reduceStoredDocument,
  entitlement: entitlementReducer,
  load: loadReducer,
  notifications: notificationsReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;

export function createAppStore(services: Services): AppStore {
  const extra: ThunkExtra = { services, enqueueWrite: createSerialQueue() };
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({
    extra,
  });
  startListeners(listenerMiddleware.startListening);
  return configureStore({
    reducer: rootReducer,
    preloadedState: { clock: readClock(services.system) },
    // DevTools would expose the log, and both checks traverse the whole document on every action.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
}
