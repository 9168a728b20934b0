import { Component, type ReactNode } from 'react';

import type { CrashReporterService } from '@/services/crashReporter';

import { RecoveryScreen } from '../screens/RecoveryScreen';

interface CrashBoundaryProps {
  crashReporter: CrashReporterService;
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Replaces children with the recovery screen after a render error or an uncaught error. */
export class CrashBoundary extends Component<
  CrashBoundaryProps,
  CrashBoundaryState
> {
  override state = { hasCrashed: false };
  private stopIntercepting?: () => void;

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  override componentDidMount(): void {
    this.stopIntercepting = this.props.crashReporter.interceptFatalErrors(
      (error) => {
        this.props.crashReporter.reportError(error);
        this.setState({ hasCrashed: true });
      },
    );
  }

  override componentWillUnmount(): void {
    this.stopIntercepting?.();
  }

  override render(): ReactNode {
    if (this.state.hasCrashed) {
      return (
        <RecoveryScreen
          onRestart={() => this.setState({ hasCrashed: false })}
        />
      );
    }
    return this.props.children;
  }
}
