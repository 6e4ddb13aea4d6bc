import { Component } from 'react';
import type { ReactNode } from 'react';
import { ErrorState } from './ScreenStates';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorState
        message="Your drafts, photos and unsent changes are safe on this phone."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
