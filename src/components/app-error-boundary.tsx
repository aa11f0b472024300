import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorState } from './error-state';
import { Screen } from './screen';

interface AppErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a subtree that threw while rendering. Retry mounts the subtree again. */
export class AppErrorBoundary extends Component<PropsWithChildren, AppErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): AppErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen fullBleed>
        <ErrorState
          title="Something went wrong"
          message="Briefcast couldn’t show this screen. Your drafts and unsent videos are still on this phone."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
