import { Component, type ReactNode } from 'react';
import { ErrorScreen } from '@/screens/ErrorScreen';

interface ErrorBoundaryProps {
  /** `startsAtMap` is true when the user chose to leave the failing screen. */
  children: (startsAtMap: boolean) => ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
  startsAtMap: boolean;
}

/** Replaces children that fail to render with the error screen. A retry mounts them again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false, startsAtMap: false };

  static getDerivedStateFromError(): Partial<ErrorBoundaryState> {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children(this.state.startsAtMap);
    return (
      <ErrorScreen
        onRetry={() => this.setState({ hasError: false })}
        onOpenMap={() => this.setState({ hasError: false, startsAtMap: true })}
      />
    );
  }
}
