import { notificationAsync, selectionAsync } from 'expo-haptics';

import { expoHaptics } from './expoHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
  selectionAsync: jest.fn().mockResolvedValue(undefined),
}));

describe('expoHaptics', () => {
  it('plays the selection feedback', () => {
    expoHaptics.playHaptic('selection');

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it.each(['success', 'warning', 'error'] as const)('plays the %s notification', (kind) => {
    expoHaptics.playHaptic(kind);

    expect(notificationAsync).toHaveBeenLastCalledWith(kind);
  });

  it('handles the rejection of a device without a vibration motor', () => {
    const rejection = Promise.reject(new Error('Haptics are unavailable'));
    const catchSpy = jest.spyOn(rejection, 'catch');
    jest.mocked(notificationAsync).mockReturnValueOnce(rejection);

    expoHaptics.playHaptic('success');

    expect(catchSpy).toHaveBeenCalledTimes(1);
  });
});
