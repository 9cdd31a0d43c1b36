import { Component, type ReactNode } from 'react';
import { FaultScreen } from '../screens/FaultScreen';

interface FaultBoundaryProps {
  children: ReactNode;
}

interface FaultBoundaryState {
  error: unknown;
}

/** A screen that throws gets a message and a way on, not a blank page. */
export class FaultBoundary extends Component<FaultBoundaryProps, FaultBoundaryState> {
  state: FaultBoundaryState = { error: null };

  static getDerivedStateFromError(error: unknown): FaultBoundaryState {
    return { error };
  }

  render(): ReactNode {
    const { error } = this.state;
    return error ? (
      <FaultScreen error={error} onRetry={() => this.setState({ error: null })} />
    ) : (
      this.props.children
    );
  }
}
