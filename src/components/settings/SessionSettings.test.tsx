import { fireEvent, render, screen } from '@testing-library/react-native';

import { SyncEngineContext } from '../../stores/closetContext';
import { startSession } from '../../stores/sessionStore';
import { buildItem, buildProfile } from '../../testing/builders';
import { createQueryWrapper } from '../../testing/queryWrapper';
import { startTestEngine } from '../../testing/syncEngineHarness';
import { SessionSettings } from './SessionSettings';

jest.mock('../../stores/importHooks', () => ({ useImportDrafts: () => [] }));

it('counts a rejected edit once in the sign-out warning', async () => {
  const item = buildItem();
  const engine = await startTestEngine({ items: [item] });
  engine.replyToWrite.mockReturnValue({ status: 422 });
  engine.actions.updateItem(item.id, { name: 'Rejected' });
  await engine.sync();
  await engine.stop();
  startSession({ token: 'token', profile: buildProfile() });
  const requestConfirmation = jest.fn().mockResolvedValue(false);
  render(
    <SyncEngineContext value={engine}>
      <SessionSettings />
    </SyncEngineContext>,
    { wrapper: createQueryWrapper({ dialogs: { requestConfirmation } }) },
  );

  fireEvent.press(await screen.findByText('Sign out'));

  expect(requestConfirmation.mock.lastCall[0].message).toBe(
    'You will lose 1 change not yet saved to your account.',
  );
});
