import { Component, type ComponentType, type ReactNode } from 'react';

export interface FallbackProps {
  onRetry: () => void;
}

interface ErrorBoundaryProps {
  Fallback: ComponentType<FallbackProps>;
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    const { Fallback, children } = this.props;
    if (!this.state.hasError) return children;
    return <Fallback onRetry={() => this.setState({ hasError: false })} />;
  }
}
