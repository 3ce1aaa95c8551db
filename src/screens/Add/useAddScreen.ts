import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { ADD_TEXTS } from '../../constants/strings';
import type { ErrorCode } from '../../domain/errors';
import { parseLinkInput, type LinkInput } from '../../domain/linkInput';
import { extractLinks } from '../../domain/links';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { useShowToast } from '../../hooks/useFeedback';
import { useAppContext } from '../../state/appContext';
import { useConnection } from '../../state/deviceState';
import { useLinkLookup } from './useLinkLookup';
import { useSharedText } from './useSharedText';

export interface AddScreenModel {
  linkText: string;
  linkInput: LinkInput;
  isOffline: boolean;
  isLookingUp: boolean;
  canSubmit: boolean;
  errorCode: ErrorCode | null;
  changeText(text: string): void;
  pasteText(): Promise<void>;
  submitLinks(): void;
  cancelLookup(): void;
}

export function useAddScreen(): AddScreenModel {
  const { services, sessionStore } = useAppContext();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const showToast = useShowToast();
  const isOffline = useConnection() === 'offline';
  const linkText = useStore(sessionStore, state => state.linkText);
  const linkInput = useMemo(() => parseLinkInput(linkText), [linkText]);
  const { isLookingUp, errorCode, startLookup, cancelLookup } = useLinkLookup();

  function changeText(text: string): void {
    cancelLookup();
    sessionStore.setState({ linkText: text });
  }

  function submitInput(input: LinkInput): void {
    if (isOffline) {
      return;
    }
    Keyboard.dismiss();
    if (input.type === 'single') {
      startLookup(input.url);
    } else if (input.type === 'multiple') {
      navigation.navigate('Links', { links: input.links });
    }
  }

  async function pasteText(): Promise<void> {
    const text = (await services.clipboard.readText()).trim();
    if (text === '') {
      showToast({ message: ADD_TEXTS.emptyClipboard });
      return;
    }
    changeText(extractLinks(text).join(' ') || text);
  }

  useSharedText(sharedText => {
    const text = extractLinks(sharedText).join(' ');
    if (text === '') {
      showToast({ message: ADD_TEXTS.noLinkFound });
      return;
    }
    openTab('Add');
    changeText(text);
    submitInput(parseLinkInput(text));
  });

  return {
    linkText,
    linkInput,
    isOffline,
    isLookingUp,
    canSubmit:
      !isOffline &&
      (linkInput.type === 'single' || linkInput.type === 'multiple'),
    errorCode,
    changeText,
    pasteText,
    submitLinks: () => submitInput(linkInput),
    cancelLookup,
  };
}
