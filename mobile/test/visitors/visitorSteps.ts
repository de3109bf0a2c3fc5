import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/types/api';

import { toOfficeTime, users } from '../support/office';
import { server, type User } from '../support/renderApp';

export const jonas = { name: 'Jonas Berg', company: 'Nordlys', email: 'jonas@nordlys.example' };

const fieldLabels = {
  name: 'Name',
  company: 'Company (optional)',
  email: 'E-mail for the invitation (optional)',
};

export async function enterContact(user: User, contact: Partial<Schemas['VisitorContact']>): Promise<void> {
  for (const field of ['name', 'company', 'email'] as const) {
    const value = contact[field];
    if (value !== undefined) await user.paste(await screen.findByLabelText(fieldLabels[field]), value);
  }
}

/** Invites a visitor to Canal House, by default for 10:00 today. */
export async function arrangeVisitor(
  request: Schemas['VisitorRequest'] = jonas,
  host: { email: string } = users.employee,
): Promise<Schemas['Visitor']> {
  const apiUser = await server.signIn(host);
  const { buildingId } = await apiUser.findSpace('Aspen');
  return apiUser.callApi((api) =>
    api.POST('/buildings/{buildingId}/visitors', {
      params: { path: { buildingId } },
      body: { expectedAt: toOfficeTime('10:00'), ...request },
    }),
  );
}

export async function markArrived(visitorId: string): Promise<void> {
  const manager = await server.signIn(users.manager);
  await manager.callApi((api) =>
    api.PUT('/visitors/{visitorId}/status', { params: { path: { visitorId } }, body: { status: 'arrived' } }),
  );
}

export async function listEmployeeVisitors(): Promise<Schemas['Visitor'][]> {
  const apiUser = await server.signIn(users.employee);
  return (await apiUser.callApi((api) => api.GET('/visitors'))).items;
}
