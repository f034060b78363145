import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorState } from './ErrorState';

type ErrorBoundaryProps = PropsWithChildren<{ onError(error: Error): void }>;

interface ErrorBoundaryState {
  error: Error | null;
}

/** Replaces a tree that failed to render with a message. Retry mounts the tree again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (this.state.error) {
      return <ErrorState error={this.state.error} onRetry={() => this.setState({ error: null })} />;
    }
    return this.props.children;
  }
}
