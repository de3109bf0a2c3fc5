import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { parse, Path, Svg } from 'react-native-svg';

import { I18nProvider } from '@/i18n/I18nProvider';
import type { SpaceStatus } from '@/lib/spaceStatus';
import { updateMap, useMapStore } from '@/stores/mapStore';
import { themeColors } from '@/theme/colors';

import { layOutPlan, tapPlan } from '../../../test/map/mapSteps';
import { buildDeskGrid } from '../../../test/support/spaceBuilders';
import { InteractivePlan } from './InteractivePlan';

jest.mock('react-native-svg', () => {
  const library = jest.requireActual('react-native-svg');
  return { __esModule: true, ...library, parse: jest.fn(library.parse) };
});

const spaces = buildDeskGrid(40, 25, 10);
const svg = '<svg viewBox="0 0 400 300"><g><path d="M0 0H400V300H0z"/></g></svg>';
const floor = {
  id: 'floor',
  buildingId: 'building',
  name: 'Floor 1',
  level: 1,
  planSvgUrl: '/plan',
  planViewBox: { minX: 0, minY: 0, width: 400, height: 300 },
  planUsesCurrentColor: true,
  departments: [],
};
const onRender = jest.fn();

function createPlan(status: SpaceStatus) {
  const states = spaces.map((space) => ({ space, status }));
  return (
    <GestureHandlerRootView>
      <I18nProvider>
        <Profiler id="plan" onRender={onRender}>
          <InteractivePlan floor={floor} svg={svg} spaces={spaces} states={states} timeZone="UTC" />
        </Profiler>
      </I18nProvider>
    </GestureHandlerRootView>
  );
}

/** The props of each drawing of the plan, from the lowest to the topmost. */
function listPlanSvgProps() {
  return screen
    .UNSAFE_getAllByType(Svg)
    .map(({ props }) => props)
    .filter(({ viewBox, width }) => viewBox && width === 400);
}

function getPlanSvgProps() {
  return listPlanSvgProps().at(-1);
}

function finishAnimations() {
  act(() => jest.advanceTimersByTime(1000));
}

/** Sends one native event. `fireGestureHandler` would also end the gesture. */
function emitGestureEvent(testId: string, event: object) {
  const { handlerTag } = getByGestureTestId(testId);
  const name = 'oldState' in event ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
  act(() => DeviceEventEmitter.emit(name, { handlerTag, state: State.ACTIVE, ...event }));
  finishAnimations();
}

beforeEach(async () => {
  jest.mocked(parse).mockClear();
  useMapStore.setState(useMapStore.getInitialState());
  render(createPlan('free'));
  await layOutPlan();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('on a floor of 1,000 spaces', () => {
  it('does not render until a pinch and a pan have both ended', () => {
    const endEvent = { oldState: State.ACTIVE, state: State.END, velocityX: 0, velocityY: 0 };
    onRender.mockClear();

    emitGestureEvent('plan-pinch', { oldState: State.BEGAN, scale: 1 });
    for (const scale of [1.25, 1.5, 2]) emitGestureEvent('plan-pinch', { scale, focalX: 200, focalY: 150 });
    emitGestureEvent('plan-pan', { oldState: State.BEGAN, translationX: 0, translationY: 0 });
    emitGestureEvent('plan-pinch', endEvent);
    for (const translationX of [20, 40, 60]) emitGestureEvent('plan-pan', { translationX, translationY: 0 });
    expect(onRender).not.toHaveBeenCalled();
    emitGestureEvent('plan-pan', endEvent);

    expect(getPlanSvgProps()?.viewBox).toBe('70 75 200 150');
    expect(parse).toHaveBeenCalledTimes(1);
  });

  it('neither parses nor draws the plan again when statuses change', () => {
    const propsBefore = getPlanSvgProps();

    screen.rerender(createPlan('booked'));

    const [, markerPath] = screen.UNSAFE_getAllByType(Path);
    expect(markerPath?.props.fill).toBe(themeColors.light['marker-booked']);
    expect(getPlanSvgProps()).toBe(propsBefore);
    expect(parse).toHaveBeenCalledTimes(1);
  });

  it('zooms in when a tap could mean several markers', () => {
    tapPlan({ x: 200, y: 150 });
    finishAnimations();

    expect(getPlanSvgProps()?.viewBox).toBe('100 75 200 150');
    expect(useMapStore.getState().selectedSpaceId).toBeNull();
  });

  it('keeps the whole plan under a zoomed drawing', () => {
    tapPlan({ x: 200, y: 150 }, 'plan-double-tap');
    finishAnimations();

    expect(listPlanSvgProps().map(({ viewBox }) => viewBox)).toEqual(['0 0 400 300', '100 75 200 150']);
  });

  it('centres the highlighted space', () => {
    act(() => updateMap({ highlight: { spaceId: 'desk-410' } }));
    finishAnimations();

    const [minX, minY, width, height] = getPlanSvgProps()?.viewBox.split(' ').map(Number);
    expect([minX + width / 2, minY + height / 2]).toEqual([105, 105]);
  });
});
