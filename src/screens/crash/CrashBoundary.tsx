import {Component, type ReactNode} from 'react';

import {CrashScreen} from './CrashScreen';

interface CrashBoundaryProps {
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Catches a rendering error. A restart mounts `children` again; the store stays. */
export class CrashBoundary extends Component<
  CrashBoundaryProps,
  CrashBoundaryState
> {
  state: CrashBoundaryState = {hasCrashed: false};

  static getDerivedStateFromError(): CrashBoundaryState {
    return {hasCrashed: true};
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({hasCrashed: false})} />
    ) : (
      this.props.children
    );
  }
}
