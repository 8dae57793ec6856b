import { Component } from 'react';

/**
 * Shows `fallback` in place of views that threw while rendering. Its `restart` mounts them afresh.
 * @extends {Component<{ onError: () => void, fallback: (cause: string, restart: () => void) => import('react').ReactNode, children: import('react').ReactNode }, { cause: string | null }>}
 */
export class ErrorBoundary extends Component {
  state = { cause: /** @type {string | null} */ (null) };

  /** @param {unknown} error */
  static getDerivedStateFromError(error) {
    return { cause: String(error) };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    const { cause } = this.state;
    return cause === null ? this.props.children : this.props.fallback(cause, () => this.setState({ cause: null }));
  }
}
