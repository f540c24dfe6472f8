import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {VirtualList} from './VirtualList';

function renderItems(items) {
  return (
    <VirtualList
      items={items}
      getKey={item => item}
      renderItem={item => <Text>{item}</Text>}
    />
  );
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('ignores the layout event of a row that was removed meanwhile', async () => {
  render(renderItems(['first', 'second', 'third']));
  const handleLayout = findLayoutHandler(await screen.findByText('third'));

  screen.rerender(renderItems(['first']));

  expect(() =>
    handleLayout({nativeEvent: {layout: {width: 300, height: 50}}}),
  ).not.toThrow();
});
