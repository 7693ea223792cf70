import { Component, type ReactNode } from 'react';

interface RenderErrorBoundaryProps {
  /** `reset` renders `children` again. */
  renderFallback: (reset: () => void) => ReactNode;
  children: ReactNode;
}

export class RenderErrorBoundary extends Component<RenderErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    const { renderFallback, children } = this.props;
    return this.state.hasError ? renderFallback(() => this.setState({ hasError: false })) : children;
  }
}
