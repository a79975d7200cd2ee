import { StyleSheet, View } from 'react-native';
import { TranslationAttribution } from '../../components/language/TranslationAttribution';
import { SessionNotice } from '../../components/session/SessionNotice';
import { MissingVoiceBanner } from '../../components/voice/MissingVoiceBanner';
import { useAppStore } from '../../context/AppContext';
import { spacing } from '../../theme/metrics';
import { CaptionCard } from './CaptionCard';
import { CatchUpBanner } from './CatchUpBanner';
import { LiveStatus } from './LiveStatus';
import { PhraseList } from './PhraseList';

export function LiveView() {
  const targetLang = useAppStore('session', state => state.targetLang);
  return (
    <>
      <LiveStatus />
      <PhraseList />
      <View style={styles.panel}>
        <TranslationAttribution />
        <MissingVoiceBanner language={targetLang} />
        <SessionNotice />
        <CatchUpBanner />
        <CaptionCard />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
