import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useColumnScrollProps, type BottomEdge } from './useColumnScrollProps';

interface ScrollColumnProps {
  bottomEdge?: BottomEdge;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function ScrollColumn({
  bottomEdge = 'tabBar',
  ref,
  children,
}: ScrollColumnProps): ReactNode {
  return (
    <ScrollView ref={ref} {...useColumnScrollProps(bottomEdge)}>
      {children}
    </ScrollView>
  );
}
