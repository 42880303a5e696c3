import { Component, type ReactNode } from "react";

import { ErrorState } from "./states";

interface GuardProps {
  children: ReactNode;
  /** Drawn in place of the usual message. Null hides a part that the screen can do without. */
  fallback?: ReactNode;
}

/** Keeps an error in one screen, or one part of it, from taking the rest of the app down. */
export class ErrorGuard extends Component<GuardProps, { failure: { error: unknown } | null }> {
  state: { failure: { error: unknown } | null } = { failure: null };

  static getDerivedStateFromError(error: unknown) {
    return { failure: { error } };
  }

  render() {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    if (this.props.fallback !== undefined) return this.props.fallback;
    return <ErrorState error={failure.error} retry={() => this.setState({ failure: null })} />;
  }
}
