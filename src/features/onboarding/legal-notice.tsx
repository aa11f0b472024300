import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { SPACING } from '@/constants/layout';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useServices } from '@/hooks/use-services';

export function LegalNotice(): ReactNode {
  const { termsUrl, privacyUrl } = useServices().config;
  const openUrl = useOpenUrl();

  return (
    <View style={styles.notice}>
      <AppText variant="footnote" color="textSecondary" centered>
        By creating an account, you agree to the
      </AppText>
      <View style={styles.links}>
        <Button
          label="Terms of use"
          variant="text"
          size="small"
          onPress={() => openUrl(termsUrl)}
        />
        <AppText variant="footnote" color="textSecondary">
          and
        </AppText>
        <Button
          label="Privacy policy"
          variant="text"
          size="small"
          onPress={() => openUrl(privacyUrl)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 'auto', paddingTop: SPACING.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
