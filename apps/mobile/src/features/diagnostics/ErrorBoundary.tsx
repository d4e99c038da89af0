import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Component, type ReactNode } from 'react';

import type { Diagnostics } from '../../services/diagnostics.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';

interface ErrorBoundaryProps {
  diagnostics: Diagnostics;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.diagnostics.logError(error, 'render');
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen hasHeader={false}>
        <EmptyState
          icon={RotateCcw}
          title="Something went wrong"
          message="Everything you wrote is saved on this phone."
          action={{ label: 'Back to the app', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
