import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from './virtual-list';

function NameList({ names }) {
  return <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

it('shows only the remaining items after a removal', async () => {
  await render(<NameList names={['Indy', 'Melon']} />);

  await screen.rerender(<NameList names={['Melon']} />);

  expect(screen.root).toHaveTextContent('Melon');
});

it('accepts a layout event from the last cell after its item is removed', async () => {
  await render(<NameList names={['Indy', 'Melon']} />);
  const { onLayout } = screen.getByText('Melon').parent.props;

  await screen.rerender(<NameList names={['Indy']} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } })).not.toThrow();
});
