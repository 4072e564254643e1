import { FlashList } from '@shopify/flash-list';
import { renderAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { ListCell } from '../ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 60 } } };

function buildList(names: string[]): ReactElement {
  return (
    <FlashList data={names} renderItem={({ item }) => <Text>{item}</Text>} CellRendererComponent={ListCell} />
  );
}

test('a layout handler from an earlier render calls the current onLayout', async () => {
  const onLayout = jest.fn();
  await renderAsync(<ListCell onLayout={jest.fn()} />);
  const staleHandler = screen.root.props.onLayout;
  await screen.rerenderAsync(<ListCell onLayout={onLayout} />);

  staleHandler(LAYOUT_EVENT);

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});

test('a layout event of a removed row does not throw', async () => {
  await renderAsync(buildList(['Transportes Ipê']));
  const staleHandler = screen.UNSAFE_getByType(ListCell).findByType(View).props.onLayout;

  await screen.rerenderAsync(buildList([]));

  expect(() => staleHandler(LAYOUT_EVENT)).not.toThrow();
});
