import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { List } from '@/components/List';

const rows = ['a', 'b', 'c'].map((id) => ({ id }));
const listOf = (data) => <List data={data} renderItem={({ item }) => <Text>{item.id}</Text>} />;

test.each([
  ['has moved up', rows.slice(2)],
  ['is gone', rows.slice(0, 1)],
])('a size that arrives after the list has shrunk does no harm, when its row %s', async (_, left) => {
  render(listOf(rows));
  await screen.findByText('c');
  const [lastRow] = screen.root.findAll(
    ({ type, props }) => type === 'View' && props.index === 2 && props.onLayout,
  );
  const reportSize = lastRow.props.onLayout;

  screen.rerender(listOf(left));
  await act(async () => reportSize({ nativeEvent: { layout: { width: 390, height: 100 } } }));
  expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual([left[0].id]);
});
