import { render, screen } from '@testing-library/react-native';
import { ProgressBar } from '../ProgressBar';

it.each([
  [0.426, 43],
  [1.5, 100],
  [-1, 0],
  [NaN, 0],
])('announces a value of %d as %d percent', (value, expectedPercent) => {
  render(<ProgressBar label="Upload" value={value} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
});
