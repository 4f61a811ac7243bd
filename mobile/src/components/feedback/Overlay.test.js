import { act, render, screen } from '@testing-library/react-native';
import { Modal, Text, View } from 'react-native';
import { Overlay } from './Overlay';

const showing = (name) => (
  <View>
    <Overlay key={name} label={name}>
      <Text>{name}</Text>
    </Overlay>
  </View>
);

afterEach(() => jest.useRealTimers());

test('on iOS an overlay waits for the one before it to fade out', () => {
  jest.useFakeTimers();
  render(showing('Parts'));
  expect(screen.getByText('Parts')).toBeOnTheScreen();
  screen.UNSAFE_getByType(Modal).props.onShow();

  screen.rerender(showing('Price'));
  expect(screen.queryByText('Price')).toBeNull();
  act(() => jest.advanceTimersByTime(500));
  expect(screen.getByText('Price')).toBeOnTheScreen();
});
