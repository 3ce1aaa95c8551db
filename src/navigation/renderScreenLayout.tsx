import type { ReactElement, ReactNode } from 'react';
import { RenderErrorBoundary } from '../components/feedback/RenderErrorBoundary';

/** Gives each screen its own error boundary, so that the other screens stay usable. */
export function renderScreenLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <RenderErrorBoundary>{children}</RenderErrorBoundary>;
}
