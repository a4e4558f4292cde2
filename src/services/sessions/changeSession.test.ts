import fc from 'fast-check';

import { addTestSession, createTestContext, createTestSession } from '../../../test/support/testSession';
import { getSession } from '../../database/sessions';
import { isExpectedHidden } from '../../domain/session';
import type { ServiceContext } from '../context';
import { archiveSession, enableBlindMode, renameSession, resumeSession } from './changeSession';
import { finishSession } from './finishSession';

const SESSION_CHANGES = {
  rename: (context: ServiceContext, sessionId: string) => renameSession(context, sessionId, 'Back room'),
  finish: (context: ServiceContext, sessionId: string) => finishSession(context, sessionId, 'leaveUncounted'),
  resume: resumeSession,
  archive: archiveSession,
  enableBlindMode,
};

describe('resumeSession', () => {
  it('returns the session to counting and clears completedAt', async () => {
    const { context, database, sessionId } = await createTestSession([{}], { status: 'review' });

    await resumeSession(context, sessionId);

    expect(await getSession(database, sessionId)).toMatchObject({ status: 'counting', completedAt: null });
  });
});

describe('archiveSession', () => {
  it('keeps the time of Finish', async () => {
    const { context, database, sessionId } = await createTestSession([{}], { status: 'review', completedAt: 1000 });

    await archiveSession(context, sessionId);

    expect(await getSession(database, sessionId)).toMatchObject({ status: 'archived', completedAt: 1000 });
  });

  it('sets completedAt of a session that was not finished', async () => {
    const { context, database, sessionId } = await createTestSession([{}]);

    await archiveSession(context, sessionId);

    expect((await getSession(database, sessionId)).completedAt).toBe(context.clock.getTime());
  });
});

describe('an archived session', () => {
  it.each(Object.entries(SESSION_CHANGES))('rejects %s', async (_actionName, applyChange) => {
    const { context, sessionId } = await createTestSession([{}], { status: 'archived' });

    await expect(applyChange(context, sessionId)).rejects.toMatchObject({ code: 'session_archived' });
  });
});

describe('blind mode', () => {
  it('cannot be enabled after the first count', async () => {
    const { context, sessionId } = await createTestSession([{ countedQty: 0 }]);

    await expect(enableBlindMode(context, sessionId)).rejects.toMatchObject({ code: 'session_action_unavailable' });
  });

  it('never hides expectedQty again after any sequence of changes has revealed it', async () => {
    const context = await createTestContext();

    await fc.assert(
      fc.asyncProperty(fc.array(fc.constantFrom(...Object.values(SESSION_CHANGES))), async (changes) => {
        const { session } = await addTestSession(context, [{}], { countMode: 'blind' });
        let wasRevealed = false;
        for (const applyChange of changes) {
          // An unavailable change rejects and leaves the session as it was.
          await applyChange(context, session.id).catch(() => undefined);
          const isHidden = isExpectedHidden(await getSession(context.database, session.id));
          expect(wasRevealed && isHidden).toBe(false);
          wasRevealed = !isHidden;
        }
      }),
      { numRuns: 50 },
    );
  });
});
