import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/core/Button';
import { Card } from '../../components/core/Card';
import { DisclosureRow } from '../../components/core/DisclosureRow';
import { Icon } from '../../components/core/Icon';
import { Logo } from '../../components/core/Logo';
import { Typography } from '../../components/core/Typography';
import { Screen } from '../../components/layout/Screen';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { StackHeader } from '../../components/layout/StackHeader';
import { ABOUT_TEXTS, COMMON_TEXTS } from '../../constants/strings';
import { SPACING } from '../../theme/metrics';
import { useAboutScreen } from './useAboutScreen';

export function AboutScreen(): ReactNode {
  const { version, contactSupport, openLicences } = useAboutScreen();
  return (
    <Screen>
      <StackHeader title={ABOUT_TEXTS.title} />
      <ScrollColumn bottomEdge="window">
        <View style={styles.identity}>
          <Logo size={96} />
          <Typography variant="title">{COMMON_TEXTS.appName}</Typography>
          <Typography variant="caption" color="textSecondary">
            {ABOUT_TEXTS.formatVersion(version)}
          </Typography>
        </View>
        <Card style={styles.privacy}>
          <Icon name="shield" color="success" />
          <View style={styles.privacyTexts}>
            <Typography variant="rowTitle">
              {ABOUT_TEXTS.privacyTitle}
            </Typography>
            <Typography variant="caption" color="textSecondary">
              {ABOUT_TEXTS.privacyBody}
            </Typography>
          </View>
        </Card>
        <Card>
          <DisclosureRow
            icon="scale"
            label={ABOUT_TEXTS.licences}
            onPress={openLicences}
          />
        </Card>
        <Button
          label={ABOUT_TEXTS.contactSupport}
          icon="mail"
          onPress={contactSupport}
          style={styles.block}
        />
        <Typography
          variant="caption"
          color="textSecondary"
          isCentered
          style={styles.block}
        >
          {ABOUT_TEXTS.ffmpegNotice}
        </Typography>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    marginTop: SPACING.xxl,
    marginBottom: SPACING.xxxl,
  },
  privacy: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    marginBottom: 10,
  },
  privacyTexts: { flex: 1, gap: 2 },
  block: { marginTop: SPACING.xl },
});
