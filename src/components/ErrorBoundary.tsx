import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CrashReporter} from '../platform/platformServices';
import {EmptyState} from './EmptyState';

function CrashMessage({onRestart}: {onRestart: () => void}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{label: t('crash.restart'), onPress: onRestart}}
      />
    </View>
  );
}

/** Reports a render error, and lets the user restart navigation with the stored data intact. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{crashReporter: CrashReporter}>,
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashMessage onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
