import { Component, type ReactNode } from 'react';

import { FailureView } from './LaunchView';

/** Without it, an error thrown while rendering terminates a release build. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? (
      <FailureView onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
