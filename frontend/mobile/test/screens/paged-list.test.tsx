import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text, View } from 'react-native';
import { PagedList } from '../../src/components/PagedList';

const HEIGHT = 100;
const NAMES = Array.from({ length: 120 }, (_, index) => `Row ${index}`);

const onCommit = jest.fn();

function renderItem({ item }: { item: string }) {
  return <Text>{item}</Text>;
}

function createList(names: string[]) {
  return (
    <Profiler id="list" onRender={onCommit}>
      <PagedList testID="list" data={names} renderItem={renderItem} />
    </Profiler>
  );
}

function scrollToRow(index: number) {
  fireEvent.scroll(screen.getByTestId('list'), {
    nativeEvent: { contentOffset: { x: 0, y: index * HEIGHT } },
  });
}

beforeEach(() => {
  // Jest lays nothing out. This makes the list as high as one row.
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 0, 390, HEIGHT));
  render(createList(NAMES));
});

it('renders only one row beyond the visible ones at first', () => {
  expect(screen.getAllByText(/^Row/).map(({ props }) => props.children)).toEqual([
    'Row 0',
    'Row 1',
  ]);
});

it('renders rows ahead once it is scrolled', () => {
  scrollToRow(1);

  expect(screen.getByText('Row 4')).toBeOnTheScreen();
});

it('stops rendering rows ahead when its data changes, even if the same data returns', () => {
  scrollToRow(1);

  screen.rerender(createList([]));
  scrollToRow(0);
  screen.rerender(createList(NAMES));

  expect(screen.getAllByText(/^Row/)).toHaveLength(2);
});

it('commits only once for data that differs beyond the loaded pages', () => {
  onCommit.mockClear();

  screen.rerender(createList(NAMES.slice(0, 100)));

  expect(onCommit).toHaveBeenCalledTimes(1);
});

it('reaches the last row through its pages', () => {
  for (const index of [49, 99, 119]) scrollToRow(index);

  expect(screen.getByText('Row 119')).toBeOnTheScreen();
});

it('shows a row that is added after a full last page', () => {
  screen.rerender(createList(NAMES.slice(0, 50)));
  scrollToRow(49);

  screen.rerender(createList(NAMES.slice(0, 51)));
  scrollToRow(49);

  expect(screen.getByText('Row 50')).toBeOnTheScreen();
});
