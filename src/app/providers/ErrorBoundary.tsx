import {Component, type ReactNode} from 'react';
import {RecoveryScreen} from '@/features/system/recovery/ui/RecoveryScreen';
import type {AppServices} from '@/shared/services/AppServices';

interface ErrorBoundaryProps {
  services: AppServices;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces the screens after a rendering error. The services above it, such as the upload queue, keep running. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.services.device.crashReporter.reportError(error);
  }

  restartScreens = (): void => {
    // A cached response may be what the screen failed to render.
    this.props.services.queryClient.clear();
    this.setState({hasError: false});
  };

  render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={this.restartScreens} />
    ) : (
      this.props.children
    );
  }
}
