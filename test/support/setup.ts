import fc from 'fast-check';

import { loadSqlJs } from '@/test/fakes/database';

fc.configureGlobal({ seed: 20270110 });

beforeAll(loadSqlJs);
