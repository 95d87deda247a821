import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { useCrashLogging } from '@/hooks/useCrashLogging';

import { CrashScreen } from './CrashScreen';

interface Props extends PropsWithChildren {
  onError: (error: unknown) => void;
}

interface State {
  hasFailed: boolean;
}

class ErrorBoundary extends Component<Props, State> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashScreen onContinue={() => this.setState({ hasFailed: false })} />;
  }
}

/** Replaces a navigator whose screen has thrown. Continuing mounts a new one, at the first tab. */
export function AppErrorBoundary({ children }: PropsWithChildren): ReactNode {
  const logError = useCrashLogging();
  return <ErrorBoundary onError={logError}>{children}</ErrorBoundary>;
}
