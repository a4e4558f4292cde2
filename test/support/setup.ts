import { configureGlobal } from 'fast-check';

import { runCleanups } from './cleanup';

configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270109) });

afterEach(runCleanups);
