import { render, screen, waitFor } from '@testing-library/react-native';

import { updateProfile } from '../../api/generated';
import { startSession } from '../../stores/sessionStore';
import { useToastStore } from '../../stores/toastStore';
import { buildProfile } from '../../testing/builders';
import { rejectAsNetworkError } from '../../testing/importHarness';
import { createQueryWrapper } from '../../testing/queryWrapper';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { ProfilePhotoEditor } from './ProfilePhotoEditor';

jest.mock('../../api/generated', () => ({ updateProfile: jest.fn() }));
jest.mock('../common/ActionSheet', () => ({ ActionSheet: () => null }));

it('reports a change that fails after the user has left the screen', async () => {
  jest.useFakeTimers();
  jest.mocked(updateProfile).mockImplementation(rejectAsNetworkError);
  startSession({ token: 'token', profile: buildProfile({ body_photo_url: '/media/body.jpg' }) });
  render(<ProfilePhotoEditor purpose="body">{() => null}</ProfilePhotoEditor>, {
    wrapper: createQueryWrapper(),
  });
  const actions: SheetAction[] = screen.UNSAFE_getByType(ActionSheet).props.actions;

  actions.find(({ label }) => label === 'Remove photo')!.onPress();
  screen.unmount();

  await waitFor(() =>
    expect(useToastStore.getState().toast?.message).toBe('Check your connection'),
  );
});
