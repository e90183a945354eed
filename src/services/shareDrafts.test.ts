import { discardShareDraft, saveShareDraft } from '@/services/shareDrafts';

import { readShareCaption, recordSession } from '../../tests/support/appData';
import { createTestServices } from '../../tests/support/createTestServices';

let app;
let sessionId;
beforeEach(async () => {
  app = await createTestServices();
  sessionId = await recordSession(app);
  await saveShareDraft(app.services, sessionId, 'First caption');
});
afterEach(() => app.dispose());

it('keeps the latest caption through a restart', async () => {
  await saveShareDraft(app.services, sessionId, 'Second caption');

  await app.restart();

  expect(await readShareCaption(app, sessionId)).toBe('Second caption');
});

it('discards a draft', async () => {
  await discardShareDraft(app.services, sessionId);

  expect(await readShareCaption(app, sessionId)).toBeNull();
});
