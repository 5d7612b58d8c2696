import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../constants/colors";
import { BUTTON_HEIGHT, RADII, SPACING } from "../constants/layout";
import type { Phrase } from "../domain/content";
import { useAutoplay } from "../hooks/useSpeaker";
import { useTranslator } from "../hooks/useTranslator";
import { useAppSelector } from "../store/hooks";
import { Button, IconButton } from "./Button";
import { ProgressHeader } from "./Header";
import { PhraseCard } from "./PhraseCard";
import { Screen } from "./Screen";
import { SwipeCard } from "./SwipeCard";

interface PhraseDeckProps {
  phrases: Phrase[];
  cardIndex: number;
  caption: string;
  finishLabel: string;
  onChangeIndex(cardIndex: number): Promise<void>;
  onFinish(): Promise<void>;
}

/** A full screen that shows phrases one card at a time. */
export function PhraseDeck({
  phrases,
  cardIndex,
  caption,
  finishLabel,
  onChangeIndex,
  onFinish,
}: PhraseDeckProps): ReactElement {
  const { translate } = useTranslator();
  const isAutoplayEnabled = useAppSelector((state) => state.settings.isAutoplayEnabled);
  const phrase = phrases[cardIndex];
  const isLastCard = cardIndex === phrases.length - 1;
  useAutoplay(phrase.hanzi, isAutoplayEnabled);

  const showNextCard = (): Promise<void> =>
    isLastCard ? onFinish() : onChangeIndex(cardIndex + 1);
  const showPreviousCard = (): Promise<void> => onChangeIndex(cardIndex - 1);

  return (
    <Screen
      scrollKey={cardIndex}
      header={<ProgressHeader position={cardIndex + 1} total={phrases.length} />}
      footer={
        <View style={styles.actions}>
          <IconButton
            icon="arrow-left"
            label={translate("common.previous")}
            size={BUTTON_HEIGHT}
            isDisabled={cardIndex === 0}
            onPress={showPreviousCard}
          />
          <Button
            label={isLastCard ? finishLabel : translate("common.next")}
            onPress={showNextCard}
            style={styles.nextButton}
          />
        </View>
      }
    >
      <View style={styles.deck}>
        {!isLastCard && <View style={styles.nextCardEdge} />}
        <SwipeCard
          key={phrase.id}
          onSwipeLeft={showNextCard}
          onSwipeRight={cardIndex > 0 ? showPreviousCard : undefined}
        >
          <PhraseCard phrase={phrase} caption={caption} />
        </SwipeCard>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  deck: { flexGrow: 1, paddingBottom: 10 },
  nextCardEdge: {
    position: "absolute",
    top: 20,
    bottom: 0,
    left: 14,
    right: 14,
    borderRadius: RADII.phraseCard,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  actions: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  nextButton: { flex: 1 },
});
