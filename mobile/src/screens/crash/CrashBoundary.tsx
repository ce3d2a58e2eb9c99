import { Component, type ReactElement, type ReactNode } from 'react';
import { reportCrash, startCrashReports } from './crashReports';
import { CrashScreen } from './CrashScreen';
import { watchFatalErrors } from './watchFatalErrors';

interface Props {
  /** `recovered` is true after a crash, when the app must not reopen the screen that failed. */
  children: (recovered: boolean) => ReactElement;
}

interface State {
  crashed: boolean;
  recovered: boolean;
}

export class CrashBoundary extends Component<Props, State> {
  override state: State = { crashed: false, recovered: false };
  private stopWatching?: () => void;

  static getDerivedStateFromError(): Partial<State> {
    return { crashed: true };
  }

  override componentDidMount(): void {
    // After Sentry's own handler, so that ours is the one that a fatal error meets.
    void startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN).finally(() => {
      this.stopWatching = watchFatalErrors((error) => {
        void reportCrash(error);
        this.setState({ crashed: true });
      });
    });
  }

  override componentDidCatch(error: unknown): void {
    void reportCrash(error);
  }

  override componentWillUnmount(): void {
    this.stopWatching?.();
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children(this.state.recovered);
    return <CrashScreen onBack={() => this.setState({ crashed: false, recovered: true })} />;
  }
}
