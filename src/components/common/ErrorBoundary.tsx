import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

type Props = { onError: (error: unknown) => void; children: ReactNode };
type State = { hasError: boolean };

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          illustration="error"
          title="Something went wrong"
          message="Your closet is safe. Restart Wearcast to carry on."
          action={{ label: 'Restart', icon: 'refresh', onPress: () => void reloadAppAsync() }}
        />
      </Screen>
    );
  }
}
