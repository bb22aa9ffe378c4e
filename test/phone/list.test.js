import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from '../../src/components/List.js';

const listOf = (...keys) => (
  <List rows={keys.map((key) => ({ key }))} renderItem={({ item }) => <Text>{item.key}</Text>} />
);

test('a row whose size arrives after a search has removed it does no harm', async () => {
  render(listOf('Lisbon', 'Porto', 'Tokyo'));
  const [cell] = screen.UNSAFE_root.findAll(({ props }) => props.index === 2 && props.onLayout);
  const { onLayout } = cell.findByType('View').props;
  screen.rerender(listOf('Lisbon'));
  await act(async () => onLayout({ nativeEvent: { layout: { width: 390, height: 52 } } }));
  expect(screen.root).toHaveTextContent('Lisbon');
});
