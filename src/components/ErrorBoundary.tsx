import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorScreen } from '@/screens/ErrorScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that fail to render with the error screen. A retry mounts them again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
