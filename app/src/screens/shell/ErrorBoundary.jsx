import { Component } from 'react';
import { i18n } from '../../i18n';
import { MessageScreen } from './MessageScreen';

/** Catches a screen that fails to draw. The book and its sync live outside React, and go on. */
export class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <MessageScreen
        icon="alert-circle-outline"
        tone="danger"
        title={i18n.t('shell.crashed')}
        hint={i18n.t('shell.crashedHint')}
        onRetry={() => this.setState({ crashed: false })}
      />
    );
  }
}
