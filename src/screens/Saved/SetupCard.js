import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { IconTile } from '../../components/common/IconTile';
import { PressableArea } from '../../components/common/PressableArea';
import { Text } from '../../components/common/Text';
import { useStyles } from '../../hooks/useStyles';
import { formatLanguagePair } from '../../i18n/formatLanguagePair';
import { ICON_BY_MODE } from '../../navigation/tabs';
import { spacing } from '../../theme/metrics';

export function SetupCard({ setup, isActive, onApply, onEdit, onDelete }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { name, mode, speed } = setup;
  const languagePair = formatLanguagePair(t, setup);
  const summary = [
    t(`modes.${mode}`),
    speed !== null && t('voice.speedValue', { speed }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card isTinted={isActive} style={styles.card}>
      <PressableArea
        aria-label={`${t('setups.applyLabel', { name })}, ${languagePair}`}
        aria-selected={isActive}
        onPress={onApply}
        style={styles.heading}
      >
        <IconTile
          icon={ICON_BY_MODE[mode]}
          tone={isActive ? 'primarySolid' : 'primary'}
        />
        <View style={styles.texts}>
          <Text variant="phrase">{name}</Text>
          <Text variant="secondary" color="textSecondary">
            {languagePair}
          </Text>
        </View>
      </PressableArea>
      <View style={[styles.footer, isActive && styles.activeFooter]}>
        <View style={styles.statusLabels}>
          {isActive && (
            <Badge
              icon={Check}
              tone="primarySolid"
              label={t('setups.active')}
            />
          )}
          <Text variant="secondaryStrong" color="textSecondary">
            {summary}
          </Text>
        </View>
        <IconButton
          icon={Pencil}
          iconSize={18}
          tone="plainPrimary"
          label={t('setups.editLabel', { name })}
          onPress={onEdit}
        />
        <IconButton
          icon={Trash2}
          iconSize={18}
          label={t('setups.deleteLabel', { name })}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    card: { padding: 0 },
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    texts: { flex: 1, gap: 2 },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      borderTopWidth: 1,
      borderTopColor: palette.border,
    },
    activeFooter: { borderTopColor: palette.primaryBorder },
    statusLabels: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
      paddingVertical: spacing.sm,
    },
  });
