import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

interface CrashBoundaryState {
  crash: { error: unknown } | null;
}

/**
 * Replaces its children with the recovery screen when one of them throws. The router's own boundary
 * would unmount the root layout, and with it the theme and the services that save a sign-out.
 */
export class CrashBoundary extends Component<PropsWithChildren, CrashBoundaryState> {
  override state: CrashBoundaryState = { crash: null };

  static getDerivedStateFromError(error: unknown): CrashBoundaryState {
    return { crash: { error } };
  }

  override render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return <CrashScreen error={crash.error} onRestart={() => this.setState({ crash: null })} />;
  }
}
