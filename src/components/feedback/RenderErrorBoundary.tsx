import { Component, type ReactNode } from 'react';
import { CRASH_TEXTS } from '../../constants/strings';
import { Screen } from '../layout/Screen';
import { ScrollColumn } from '../layout/ScrollColumn';
import { StatusView } from './StatusView';

export class RenderErrorBoundary extends Component<
  { header?: ReactNode; children: ReactNode },
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        {this.props.header}
        <ScrollColumn>
          <StatusView
            icon="alert"
            title={CRASH_TEXTS.title}
            body={CRASH_TEXTS.body}
            action={{
              label: CRASH_TEXTS.tryAgain,
              icon: 'retry',
              onPress: () => this.setState({ hasError: false }),
            }}
          />
        </ScrollColumn>
      </Screen>
    );
  }
}
