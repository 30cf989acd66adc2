import { useQuery } from '@tanstack/react-query';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { useServices } from '../../platform/services';
import { MINIMUM_TOUCH_TARGET, RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { Badge } from '../ui/badge';
import { DirectionalIcon } from '../ui/directional-icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const AD_STALE_TIME_MS = 15 * 60_000;

/** Takes its own row in the layout, and no space at all until an ad has loaded. */
export function AdBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { adSlot, systemUi, crashReporter } = useServices();
  const { data: ad } = useQuery({
    queryKey: ['ad'],
    queryFn: () => adSlot.loadAd(),
    staleTime: AD_STALE_TIME_MS,
  });
  const [failedImageUrl, setFailedImageUrl] = useState<string | null>(null);

  if (!ad || ad.imageUrl === failedImageUrl) return null;
  const { sponsor, text, imageUrl, linkUrl } = ad;

  return (
    <View
      style={[styles.slot, { backgroundColor: colors.background, borderColor: colors.divider }]}
    >
      <Touchable
        role="link"
        onPress={() => systemUi.openUrl(linkUrl).catch(crashReporter.reportError)}
        style={[styles.card, { backgroundColor: colors.surface }]}
      >
        {imageUrl !== undefined && (
          <Image
            testID="ad-image"
            source={{ uri: imageUrl }}
            onError={() => setFailedImageUrl(imageUrl)}
            style={styles.image}
          />
        )}
        <View style={styles.texts}>
          <Text variant="labelSmallStrong" numberOfLines={1}>
            {sponsor}
          </Text>
          <Text variant="bodySmall" isSecondary numberOfLines={2}>
            {text}
          </Text>
        </View>
        <Badge label={t('shell.adLabel')} colorRole="neutral" />
        <DirectionalIcon icon={ArrowUpRight} size={16} color={colors.textSecondary} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    paddingHorizontal: SPACING.screen,
    paddingVertical: 6,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  card: {
    minHeight: MINIMUM_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
  },
  image: { width: 36, height: 36, borderRadius: RADII.sm },
  texts: { flex: 1 },
});
