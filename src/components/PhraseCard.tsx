import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS, createTintStyle } from "../constants/colors";
import { RADII } from "../constants/layout";
import type { Phrase } from "../domain/content";
import type { PhraseColumn } from "../domain/jyutping";
import { useIsCompact } from "../hooks/useLayout";
import { usePhraseNote } from "../hooks/usePhraseNote";
import { useTranslator } from "../hooks/useTranslator";
import { AppText } from "./AppText";
import { BookmarkButton } from "./BookmarkButton";
import { Card } from "./Card";
import { Notice } from "./Notice";
import { PhraseColumns } from "./PhraseColumns";
import { PlayControls } from "./PlayButton";

interface PhraseCardFrameProps {
  phrase: Phrase;
  caption: string;
  footer?: ReactNode;
  children: ReactNode;
}

interface PhraseCardProps {
  phrase: Phrase;
  caption: string;
  onPressColumn?(column: PhraseColumn): void;
}

export function PhraseCardFrame({
  phrase,
  caption,
  footer,
  children,
}: PhraseCardFrameProps): ReactElement {
  const { translate } = useTranslator();
  const isCompact = useIsCompact();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="overline" color={COLORS.secondaryText} style={styles.caption}>
          {caption}
        </AppText>
        {phrase.isSlang && (
          <AppText variant="caption" color={COLORS.violet} style={styles.slangTag}>
            {translate("phrase.slang")}
          </AppText>
        )}
        <BookmarkButton phraseId={phrase.id} />
      </View>
      <View style={[styles.body, isCompact && styles.compactBody]}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

export function PhraseTranslation({ phrase }: { phrase: Phrase }): ReactElement {
  const { language } = useTranslator();
  return (
    <AppText variant="translation" isCentered style={styles.translation}>
      {phrase.translations[language]}
    </AppText>
  );
}

/** The whole phrase: characters, tones, translation, audio and note. */
export function PhraseCard({ phrase, caption, onPressColumn }: PhraseCardProps): ReactElement {
  const note = usePhraseNote(phrase);
  return (
    <PhraseCardFrame phrase={phrase} caption={caption} footer={note && <Notice text={note} />}>
      <PhraseColumns
        hanzi={phrase.hanzi}
        jyutping={phrase.jyutping}
        onPressColumn={onPressColumn}
      />
      <PhraseTranslation phrase={phrase} />
      <PlayControls text={phrase.hanzi} />
    </PhraseCardFrame>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    padding: 0,
    borderRadius: RADII.phraseCard,
    backgroundColor: COLORS.phraseCard,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 20,
    paddingRight: 8,
    paddingTop: 6,
  },
  caption: { flex: 1 },
  slangTag: {
    ...createTintStyle(COLORS.violet),
    borderWidth: 1,
    borderRadius: RADII.pill,
    paddingHorizontal: 9,
    paddingVertical: 2,
  },
  body: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 20,
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 24,
  },
  compactBody: { gap: 12, paddingTop: 0, paddingBottom: 14 },
  translation: { paddingHorizontal: 8 },
  footer: { padding: 16, paddingTop: 0 },
});
