import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ProgressHeader } from "../../components/Header";
import { IconTile } from "../../components/Icon";
import { MissingContent } from "../../components/MissingContent";
import { MixedText } from "../../components/MixedText";
import { PhraseCardFrame, PhraseTranslation } from "../../components/PhraseCard";
import { PhraseColumns } from "../../components/PhraseColumns";
import { PlayControls } from "../../components/PlayButton";
import { Screen } from "../../components/Screen";
import { COLORS } from "../../constants/colors";
import type { Phrase } from "../../domain/content";
import type { Grade, ReviewItem } from "../../domain/scheduler";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsCompact } from "../../hooks/useLayout";
import { useLessonLabels } from "../../hooks/useLessonLabels";
import { usePhraseNote } from "../../hooks/usePhraseNote";
import { useAutoplay } from "../../hooks/useSpeaker";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppSelector } from "../../store/hooks";
import { selectIsMuted } from "../../store/voiceThunks";
import { GradeButtons } from "./GradeButtons";

interface ReviewCardProps {
  item: ReviewItem;
  position: number;
  total: number;
  undoButton: ReactElement;
  onGrade(grade: Grade): void;
}

function CardFace({ phrase, isRevealed }: { phrase: Phrase; isRevealed: boolean }): ReactElement {
  const { language, translate } = useTranslator();
  const { categoryName } = useLessonLabels()(phrase);
  const note = usePhraseNote(phrase);
  const isCompact = useIsCompact();
  const isMuted = useAppSelector(selectIsMuted);
  const { reviewDirection, isAutoplayEnabled } = useAppSelector((state) => state.settings);
  const direction = reviewDirection === "listen" && isMuted ? "read" : reviewDirection;
  // In the "speak" direction the audio is the answer.
  const isAudioOffered = isRevealed || direction !== "speak";
  useAutoplay(phrase.hanzi, direction === "listen" || (isAutoplayEnabled && isAudioOffered));
  useAnnouncement(isRevealed ? `${phrase.hanzi}: ${phrase.translations[language]}` : null);

  return (
    <PhraseCardFrame
      phrase={phrase}
      caption={categoryName}
      footer={isAudioOffered && <PlayControls text={phrase.hanzi} />}
    >
      {(isRevealed || direction === "read") && (
        <PhraseColumns hanzi={phrase.hanzi} jyutping={phrase.jyutping} />
      )}
      {!isRevealed && direction === "listen" && (
        <IconTile name="ear-hearing" color={COLORS.information} size={88} />
      )}
      {!isRevealed && direction === "speak" && <PhraseTranslation phrase={phrase} />}
      <View style={styles.separator} />
      <View style={[styles.answer, !isCompact && styles.reservedAnswer]}>
        {isRevealed && <PhraseTranslation phrase={phrase} />}
        <AppText variant="detail" color={COLORS.secondaryText} isCentered>
          {isRevealed ? note && <MixedText text={note} /> : translate(`review.prompt.${direction}`)}
        </AppText>
      </View>
    </PhraseCardFrame>
  );
}

export function ReviewCard({
  item,
  position,
  total,
  undoButton,
  onGrade,
}: ReviewCardProps): ReactElement {
  const { translate } = useTranslator();
  const phrase = useAppSelector((state) => state.library.phrasesById[item.phraseId]);
  const isCompact = useIsCompact();
  const [isRevealed, setIsRevealed] = useState(false);
  if (!phrase) return <MissingContent />;
  return (
    <Screen
      isScrolledToEnd={isRevealed}
      header={<ProgressHeader position={position} total={total} action={undoButton} />}
      footer={
        <View style={!isCompact && styles.reservedFooter}>
          {isRevealed ? (
            <GradeButtons item={item} onGrade={onGrade} />
          ) : (
            <Button label={translate("review.reveal")} onPress={() => setIsRevealed(true)} />
          )}
        </View>
      }
    >
      <CardFace phrase={phrase} isRevealed={isRevealed} />
    </Screen>
  );
}

// The minimum heights keep the card still when the answer appears.
const styles = StyleSheet.create({
  separator: {
    alignSelf: "stretch",
    height: 1,
    marginHorizontal: 8,
    backgroundColor: COLORS.border,
  },
  answer: { gap: 12, paddingHorizontal: 8 },
  reservedAnswer: { minHeight: 84 },
  reservedFooter: { minHeight: 89, justifyContent: "flex-end" },
});
