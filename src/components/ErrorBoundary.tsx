import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { FailureView } from './FailureView';

type State = { hasFailed: boolean };

export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureView
        caption="We dropped the ball"
        message="Something went wrong on this screen. Everything you saved is still here."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
