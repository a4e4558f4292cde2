import { findEntitlement } from '../../database/entitlement';
import { findActiveSessionId } from '../../database/sessions';
import type { Entitlement } from '../../domain/entitlement';
import type { AppDependencies } from '../../platform/dependencies';
import type { AppContext } from '../context';
import { openDatabase } from './openDatabase';

interface StartupState {
  context: AppContext;
  activeSessionId: string | null;
  entitlement: Entitlement | null;
}

/** Opens the database and reads what the first screen needs. */
export async function loadStartupState(dependencies: AppDependencies): Promise<StartupState> {
  const database = await openDatabase(dependencies);
  try {
    return {
      context: { ...dependencies, database },
      activeSessionId: await findActiveSessionId(database),
      entitlement: await findEntitlement(database),
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
