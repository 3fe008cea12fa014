import { createAction } from '@reduxjs/toolkit';

import type { LogDocument } from '@/types/document';

/** The stored document was read and validated. Dispatched once per successful launch. */
export const documentLoaded = createAction<LogDocument>('app/documentLoaded');

/** A changed document was written to storage. */
export const documentCommitted = createAction<LogDocument>('app/documentCommitted');

/** The app returned to the foreground while a document was loaded. */
export const appForegrounded = createAction('app/foregrounded');
