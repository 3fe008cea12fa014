import { configureGlobal } from 'fast-check';

import { setTimeZone } from '../timeZone';

configureGlobal({ seed: 20270110 });

// West of UTC, so that a date parsed as UTC midnight shifts to the previous day and fails a test.
beforeEach(() => setTimeZone('America/Los_Angeles'));
