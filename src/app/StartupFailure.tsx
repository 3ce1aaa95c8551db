import type { ReactNode } from 'react';
import { StatusView } from '../components/feedback/StatusView';
import { Screen } from '../components/layout/Screen';
import { ScrollColumn } from '../components/layout/ScrollColumn';
import { CRASH_TEXTS } from '../constants/strings';

export function StartupFailure(): ReactNode {
  return (
    <Screen>
      <ScrollColumn bottomEdge="window">
        <StatusView
          icon="alert"
          title={CRASH_TEXTS.title}
          body={CRASH_TEXTS.startupBody}
        />
      </ScrollColumn>
    </Screen>
  );
}
