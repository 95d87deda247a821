import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { useCrashLogging } from '@/hooks/useCrashLogging';

import { CrashScreen } from './CrashScreen';

interface Props extends PropsWithChildren {
  onError: (error: unknown) => void;
  onReset: () => void;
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

  reset = (): void => {
    this.props.onReset();
    this.setState({ hasFailed: false });
  };

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashScreen onContinue={this.reset} />;
  }
}

/** Replaces a navigator whose screen has thrown. Continuing mounts a new one, at the first tab. */
export function AppErrorBoundary({ children }: PropsWithChildren): ReactNode {
  const logError = useCrashLogging();
  const navigation = useNavigation();

  // A navigator that failed in its first render leaves its state behind, and would fail again.
  // The route keeps its key, so that the providers, and a running recording, stay mounted.
  function clearNavigationState(): void {
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        routes: state.routes.map(({ key, name }) => ({ key, name })),
      }),
    );
  }

  return (
    <ErrorBoundary onError={logError} onReset={clearNavigationState}>
      {children}
    </ErrorBoundary>
  );
}
