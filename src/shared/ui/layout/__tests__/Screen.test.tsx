import { render, screen } from '@testing-library/react-native';
import { AppText } from '../../primitives/AppText';
import { Screen, ScreenBannerContext } from '../Screen';

function renderScreen() {
  render(
    <ScreenBannerContext value={<AppText>Banner</AppText>}>
      <Screen topBar={<AppText>Top bar</AppText>} footer={<AppText>Footer</AppText>}>
        <AppText>Content</AppText>
      </Screen>
    </ScreenBannerContext>,
  );
}

it.each([
  ['Banner', 1.4],
  ['Top bar', 1.4],
  ['Footer', 1.4],
  ['Content', 2],
])('scales "%s" text by at most %d', (text, expectedScale) => {
  renderScreen();

  expect(screen.getByText(text)).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
