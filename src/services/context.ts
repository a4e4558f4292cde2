import type { Database } from '../database/database';
import type { AppDependencies } from '../platform/dependencies';

/** The dependencies of the running app, with its open database. */
export interface AppContext extends AppDependencies {
  database: Database;
}

/** The part of `AppContext` that most services need. A service that needs more picks it from `AppContext`. */
export type ServiceContext = Pick<AppContext, 'database' | 'clock' | 'random' | 'locale'>;
