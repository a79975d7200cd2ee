import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { PressableArea } from '../../components/common/PressableArea';
import { Text } from '../../components/common/Text';
import { useFavoriteActions } from '../../hooks/useFavoriteActions';
import { useTextPlayback } from '../../hooks/useTextPlayback';
import { formatDate } from '../../i18n/formatDate';
import { formatLanguagePair } from '../../i18n/formatLanguagePair';
import { spacing } from '../../theme/metrics';
import { SwipeToDelete } from './SwipeToDelete';

const MAX_UNCOLLAPSED_TEXT_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 3;

function FavoriteRowContent({ favorite, today, openRowRef }) {
  const { t, i18n } = useTranslation();
  const { deleteFavorite } = useFavoriteActions();
  const { id, sourceText, translatedText, sourceLang, targetLang } = favorite;
  const { isPlaying, togglePlayback } = useTextPlayback({
    id,
    text: translatedText,
    language: targetLang,
    mode: 'translate',
  });
  // A pointer that drags the card stays inside it, so its release also counts as a press.
  const isSwipeRef = useRef(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    Math.max(sourceText.length, translatedText.length) >
    MAX_UNCOLLAPSED_TEXT_LENGTH;
  const lineCount = isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined;

  async function handleDelete() {
    if (isPlaying) {
      togglePlayback();
    }
    await deleteFavorite(favorite);
  }

  return (
    <SwipeToDelete
      openRowRef={openRowRef}
      onSwipeStart={() => {
        isSwipeRef.current = true;
      }}
      onDelete={handleDelete}
    >
      <Card isTinted={isPlaying} style={styles.card}>
        {/* Not one accessible element, so that a screen reader reads each text in its language. */}
        <PressableArea
          role="none"
          accessible={false}
          focusable={false}
          onPressIn={() => {
            isSwipeRef.current = false;
          }}
          onPress={() => !isSwipeRef.current && togglePlayback()}
          style={styles.content}
        >
          <View style={styles.texts}>
            <Text
              variant="phrase"
              language={targetLang}
              numberOfLines={lineCount}
            >
              {translatedText}
            </Text>
            <Text
              variant="secondary"
              color="textSecondary"
              language={sourceLang}
              numberOfLines={lineCount}
            >
              {sourceText}
            </Text>
            <Text variant="badge" color="textSecondary">
              {`${formatLanguagePair(t, favorite)} · ${formatDate(i18n, favorite.createdAt, today)}`}
            </Text>
          </View>
          <IconButton
            icon={isPlaying ? Square : Volume2}
            iconSize={isPlaying ? 16 : 20}
            isIconFilled={isPlaying}
            tone={isPlaying ? 'primarySolid' : 'primary'}
            label={t(isPlaying ? 'common.stop' : 'favorites.speak')}
            accessibilityActions={[
              { name: 'delete', label: t('common.delete') },
            ]}
            onAccessibilityAction={handleDelete}
            onPress={togglePlayback}
          />
        </PressableArea>
        {isLong && (
          <PressableArea
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.expandButton}
          >
            <Text variant="secondaryStrong" color="primary">
              {t(isExpanded ? 'favorites.collapse' : 'favorites.expand')}
            </Text>
          </PressableArea>
        )}
      </Card>
    </SwipeToDelete>
  );
}

export const FavoriteRow = memo(FavoriteRowContent);

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
  expandButton: { marginTop: -spacing.md, paddingHorizontal: spacing.lg },
});
