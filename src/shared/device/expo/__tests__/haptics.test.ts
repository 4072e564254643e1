import { impactAsync, notificationAsync } from 'expo-haptics';
import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Medium: 'medium' },
  NotificationFeedbackType: { Success: 'success' },
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test('plays a medium impact', () => {
  haptics.playImpact();

  expect(impactAsync).toHaveBeenCalledWith('medium');
});

test('plays the success pattern', () => {
  haptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('handles the rejection from a phone without haptics', () => {
  const rejection = Promise.reject(new Error('Haptics is not available'));
  const addRejectionHandler = jest.spyOn(rejection, 'catch');
  jest.mocked(impactAsync).mockReturnValueOnce(rejection);

  haptics.playImpact();

  expect(addRejectionHandler).toHaveBeenCalled();
});
