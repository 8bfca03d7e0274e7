import i18next from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { reportError } from '@/platform/crashReports';
import { forgetAddress } from '@/platform/links';

export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    reportError(error);
  }

  // From the first tab, because the screen that failed would only fail again.
  startAgain = () => {
    forgetAddress();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen scroll>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={i18next.t('offline:crashed.title')}
          message={i18next.t('offline:crashed.message')}
          action={{ label: i18next.t('retry'), onPress: this.startAgain }}
        />
      </Screen>
    );
  }
}
