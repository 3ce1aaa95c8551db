// Each screen has its own error boundary, so that the other screens stay usable.
import type { ReactElement, ReactNode } from 'react';
import { RenderErrorBoundary } from '../components/feedback/RenderErrorBoundary';
import { StackHeader } from '../components/layout/StackHeader';
import { COMMON_TEXTS } from '../constants/strings';

export function renderTabLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <RenderErrorBoundary>{children}</RenderErrorBoundary>;
}

export function renderStackLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <RenderErrorBoundary header={<StackHeader title={COMMON_TEXTS.appName} />}>
      {children}
    </RenderErrorBoundary>
  );
}
