import { Component, type ContextType, type ReactNode } from 'react';
import { View } from 'react-native';
import { BlankSlate } from '../../components/blank-slate';
import { i18n } from '../../lib/i18n';
import { RuntimeContext } from '../../lib/runtime';

/** Turns a render error into a way back. Work is in the database, so none is lost with the screen. */
export class CrashGuard extends Component<{ children: ReactNode; onRecover: () => void }, { crashed: boolean }> {
  static override contextType = RuntimeContext;
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: Error) {
    (this.context as ContextType<typeof RuntimeContext>)?.services.crashes.reportCrash(error);
  }

  private recover = () => {
    this.props.onRecover();
    this.setState({ crashed: false });
  };

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View className="flex-1 bg-background">
        <BlankSlate
          icon="lifebuoy"
          title={i18n.t('shell.crashed.title')}
          sentence={i18n.t('shell.crashed.sentence')}
          action={{ label: i18n.t('shell.crashed.action'), onPress: this.recover }}
        />
      </View>
    );
  }
}
