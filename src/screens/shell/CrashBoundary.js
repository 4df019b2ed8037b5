import { Component } from 'react';

import { i18n } from '../../localization';
import { EmptyState } from '../../widgets';

import { ShellPage } from './ShellPage';

/**
 * Replaces the screens after a rendering error, and mounts them again on request. The cart is in
 * the Redux store above this boundary, so it survives.
 */
export class CrashBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ShellPage>
        <EmptyState
          icon="alert-circle-outline"
          title={i18n.t('shell:crash.title')}
          message={i18n.t('shell:crash.message')}
          actionLabel={i18n.t('shell:crash.restart')}
          actionIcon="refresh"
          onAction={() => this.setState({ hasError: false })}
        />
      </ShellPage>
    );
  }
}
