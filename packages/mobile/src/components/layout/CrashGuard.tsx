// Catches an error in any screen. Uncaught, it would end the app, and with it
// the recording and an SOS that is still on its way.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import type { Log } from '../../device/log';
import EmptyState from '../states/EmptyState';

function CrashScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.ground }]}>
      <EmptyState
        glyph={CircleAlert}
        title={t('errors.unexpected')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

interface CrashState {
  hasCrashed: boolean;
}

export default class CrashGuard extends Component<
  PropsWithChildren<{ log: Log }>,
  CrashState
> {
  state: CrashState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashState {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.log.error('draw a screen', error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
