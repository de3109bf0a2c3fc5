import { act, render, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, Text } from 'react-native';

import { SheetContent, SheetFooter } from './SheetContent';

function renderSheetContent() {
  render(
    <SheetContent onEscape={jest.fn()}>
      <SheetFooter>
        <Text>Book now</Text>
      </SheetFooter>
    </SheetContent>,
  );
  return within(screen.UNSAFE_getByType(ScrollView));
}

function emitKeyboardEvent(name: 'keyboardDidShow' | 'keyboardDidHide') {
  act(() => DeviceEventEmitter.emit(name, {}));
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

it('keeps the footer outside of the scrolling content', () => {
  const scrollingContent = renderSheetContent();

  expect(screen.getByText('Book now')).toBeOnTheScreen();
  expect(scrollingContent.queryByText('Book now')).toBeNull();
});

it('lets the footer scroll while the keyboard is open', () => {
  const scrollingContent = renderSheetContent();

  emitKeyboardEvent('keyboardDidShow');

  expect(scrollingContent.getByText('Book now')).toBeOnTheScreen();
});
