import type { Schemas } from '@/types/api';

import { server } from '../support/renderApp';

/** Reports readings as the sensor gateway of the licensed test office. */
export async function reportReadings(...items: Schemas['SensorReading'][]): Promise<void> {
  const gateway = await server.createApiKeyClient('licensed', 'sensor');
  await gateway.POST('/occupancy', { body: { items } });
}
