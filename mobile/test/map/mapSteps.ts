import { act, fireEvent, screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '@/lib/viewport';
import { themeColors, type ColorName } from '@/theme/colors';

import { pressButton } from '../support/controlSteps';
import type { User } from '../support/renderApp';

/** Gives the plan the size of the test office's viewBox, so that screen points equal plan units. */
export async function layOutPlan(): Promise<void> {
  const layout = { x: 0, y: 0, width: 400, height: 300 };
  fireEvent(await screen.findByLabelText(/^Plan of /), 'layout', { nativeEvent: { layout } });
  // GestureDetector adopts the callbacks of a render in `setImmediate`.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

export function tapPlan(point: Point, gestureId: 'plan-tap' | 'plan-double-tap' = 'plan-tap'): void {
  act(() => fireGestureHandler(getByGestureTestId(gestureId), [{ ...point, state: State.ACTIVE }]));
}

/** A room on the plan or a row of the list, once its status starts with `status`. */
export function findSpace(name: string, status = '(?!Unknown)'): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', { name: new RegExp(`^${name}, ${status}`) });
}

export function expectRoomColor(name: string, color: ColorName): void {
  const area = screen.getByTestId(`area ${name}`, { includeHiddenElements: true });
  expect(area.props.fill.payload).toBe(processColor(themeColors.light[color]));
}

/** Opens the Space sheet of a room by tapping it on the plan. */
export async function tapRoom(name: string): Promise<void> {
  await layOutPlan();
  const { left, top, width, height } = StyleSheet.flatten((await findSpace(name)).props.style);
  tapPlan({ x: left + width / 2, y: top + height / 2 });
  await screen.findByRole('heading', { name });
}

export async function showSpaceList(user: User): Promise<void> {
  await pressButton(user, 'Show as list');
}

/** Switches to the list and opens the Space sheet of any type of space. */
export async function openSpaceFromList(user: User, name: string): Promise<void> {
  await showSpaceList(user);
  await user.press(await findSpace(name));
}
