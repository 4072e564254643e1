import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

type TestElement = typeof screen.root;

/** Sorts `elements` from top to bottom. FlashList recycles its cells, so their tree order is arbitrary. */
export function sortByListPosition(elements: TestElement[]): TestElement[] {
  return [...elements].sort((first, second) => getCellOffset(first) - getCellOffset(second));
}

export function listTaskTitles(): string[] {
  return sortByListPosition(screen.queryAllByRole('checkbox')).map(({ props }) => props.accessibilityLabel);
}

/** Returns 0 for an element outside any cell. */
function getCellOffset(element: TestElement | null): number {
  return element ? (StyleSheet.flatten(element.props.style)?.top ?? getCellOffset(element.parent)) : 0;
}
