import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithDevice } from '../../../../../tests/support/renderWithDevice';
import { PermissionNotice } from '../Notice';

it('opens the system settings from a permission notice', () => {
  const { system } = renderWithDevice(<PermissionNotice message="Location is off." />);

  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(system.openSettingsCallCount).toBe(1);
});
