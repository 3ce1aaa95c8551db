import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../state/appContext';

/**
 * Calls onSharedText for each share. Texts that arrive together, such as several stored by the
 * iOS extension while the app was closed, are joined so that none supersedes another.
 */
export function useSharedText(onSharedText: (text: string) => void): void {
  const { shareReceiver } = useServices();
  const handleSharedText = useEffectEvent(onSharedText);

  useEffect(() => {
    const pendingTexts: string[] = [];
    return shareReceiver.subscribe(text => {
      pendingTexts.push(text);
      if (pendingTexts.length === 1) {
        setTimeout(
          () => handleSharedText(pendingTexts.splice(0).join('\n')),
          0,
        );
      }
    });
  }, [shareReceiver]);
}
