import { waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/types/api';

import type { FakePushService } from '../../dev/fakes/FakePushService';
import { arrangeBooking, createRoomRequest } from '../booking/bookingSteps';
import { toOfficeTime } from '../support/office';
import { services, setClock } from '../support/renderApp';

/** The employee has booked Aspen from 10:00 to 11:00 and not checked in. */
export function arrangeReservation(): Promise<Schemas['Booking']> {
  return arrangeBooking('Aspen', createRoomRequest('10:00', '11:00', 'Salary review'));
}

/** It is 10:00, and the employee has checked in to Aspen until 11:00. */
export async function arrangeMeeting(): Promise<Schemas['Booking']> {
  await setClock(toOfficeTime('10:00'));
  return arrangeBooking('Aspen', { ...createRoomRequest('10:00', '11:00', 'Salary review'), checkIn: true });
}

/** Waits until the device has scheduled reminders for exactly `times`, and returns them. */
export async function waitForScheduledTimes(...times: string[]): Promise<FakePushService['scheduled']> {
  const expected = times.map((time) => toOfficeTime(time));
  await waitFor(() => expect(services.push.scheduled.map(({ at }) => at.toISOString())).toEqual(expected));
  return services.push.scheduled;
}
