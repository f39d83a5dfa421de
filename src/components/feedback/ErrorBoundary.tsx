import { Component, type PropsWithChildren, type ReactNode } from 'react';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** `onRestart` mounts `children` again, with new state. */
  renderFallback: (onRestart: () => void) => ReactNode;
}

/** A class, because React has no hook that catches a render error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({ hasError: false }))
      : this.props.children;
  }
}
