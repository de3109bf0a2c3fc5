import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { SheetContainer, SheetProvider } from './SheetProvider';

function createScreen(isSheetOpen: boolean) {
  return (
    <>
      <View>
        <SheetProvider>
          <Text>Dashboard</Text>
        </SheetProvider>
      </View>
      <View>{isSheetOpen && <SheetContainer />}</View>
    </>
  );
}

it('hides the screens from a screen reader while a sheet is open', () => {
  render(createScreen(true));

  expect(screen.queryByText('Dashboard')).not.toBeOnTheScreen();
});

it('exposes the screens again when the sheet closes', () => {
  render(createScreen(true));

  screen.rerender(createScreen(false));

  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
});
