import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GroupedList, type ListSection } from '../GroupedList';

const EMPTY_SECTION = { key: 'overdue', title: 'Overdue', items: [] };
const TODAY_SECTION = { key: 'today', title: 'Today', items: ['Call', 'Visit'] };

function renderList(sections: ListSection<string>[]) {
  render(
    <GroupedList
      sections={sections}
      getItemKey={(item) => item}
      renderItem={(item) => <Text>{item}</Text>}
      empty={<Text>No tasks</Text>}
    />,
  );
}

const getVisibleTexts = () => screen.getAllByText(/./).map((element) => element.props.children);

// FlashList schedules updates that would otherwise run after the test has ended.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('lists only the sections that have items', () => {
  renderList([EMPTY_SECTION, TODAY_SECTION]);

  expect(getVisibleTexts()).toEqual(['Today', 'Call', 'Visit']);
});

it('shows the empty view when no section has an item', () => {
  renderList([EMPTY_SECTION]);

  expect(getVisibleTexts()).toEqual(['No tasks']);
});
