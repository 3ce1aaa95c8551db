import { ABOUT_TEXTS } from '../../constants/strings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmation, useShowToast } from '../../hooks/useFeedback';
import { useServices } from '../../state/appContext';

export interface AboutScreenModel {
  version: string;
  contactSupport(): Promise<void>;
  openLicences(): void;
}

export function useAboutScreen(): AboutScreenModel {
  const { appInfo, systemLauncher, clipboard } = useServices();
  const { version, supportEmail } = appInfo;
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useShowToast();

  async function contactSupport(): Promise<void> {
    if (
      await systemLauncher.openMailDraft(
        supportEmail,
        ABOUT_TEXTS.formatMailSubject(version),
      )
    ) {
      return;
    }
    const shouldCopy = await requestConfirmation({
      title: ABOUT_TEXTS.noMailAppTitle,
      body: ABOUT_TEXTS.formatNoMailAppBody(supportEmail),
      confirmLabel: ABOUT_TEXTS.copy,
      cancelLabel: ABOUT_TEXTS.close,
    });
    if (shouldCopy) {
      clipboard.writeText(supportEmail);
      showToast({ message: ABOUT_TEXTS.addressCopied });
    }
  }

  return {
    version,
    contactSupport,
    openLicences: () => navigation.navigate('Licences'),
  };
}
