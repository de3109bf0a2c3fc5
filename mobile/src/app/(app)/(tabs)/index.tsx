import type { ReactElement } from 'react';

import { Dashboard } from '@/components/dashboard/Dashboard';
import { Screen } from '@/components/navigation/Screen';
import { TopBar } from '@/components/navigation/TopBar';

export default function DashboardScreen(): ReactElement {
  return (
    <Screen header={<TopBar />} isScrollable={false}>
      <Dashboard />
    </Screen>
  );
}
