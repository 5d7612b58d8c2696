import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, CantoneseText } from "../../components/AppText";
import { TouchableCard } from "../../components/Card";
import { ControlIcon, Pictogram } from "../../components/Icon";
import { COLORS, createGlowStyle, withOpacity } from "../../constants/colors";
import { RADII } from "../../constants/layout";
import type { LessonStatus } from "../../domain/lessonProgress";
import type { Lesson } from "../../domain/library";
import { QUESTION_COUNT } from "../../domain/quiz";
import { useIsSingleColumn } from "../../hooks/useLayout";
import { useLessonLabels } from "../../hooks/useLessonLabels";
import { useOpenLesson } from "../../hooks/useOpenLesson";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppDispatch } from "../../store/hooks";
import { showToast } from "../../store/toastSlice";

interface LessonRowProps {
  lesson: Lesson;
  status: LessonStatus;
  bestScore: number;
}

const PREVIEW_PHRASE_COUNT = 3;

const STATUS_ICONS: Record<LessonStatus, ReactElement> = {
  completed: <ControlIcon name="check" color={COLORS.success} />,
  available: <Pictogram name="play" size={26} />,
  locked: <ControlIcon name="lock" size={16} color={COLORS.dimText} />,
};

function ScoreStars({ score }: { score: number }): ReactElement {
  return (
    <View style={styles.stars}>
      {Array.from({ length: QUESTION_COUNT }, (_, index) => (
        <Pictogram
          key={index}
          name="star"
          size={15}
          color={index < score ? COLORS.xp : COLORS.strongBorder}
        />
      ))}
    </View>
  );
}

export function LessonRow({ lesson, status, bestScore }: LessonRowProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const dispatch = useAppDispatch();
  const openLesson = useOpenLesson();
  const { translate } = useTranslator();
  const { numberLabel, title } = useLessonLabels()(lesson);
  const statusLabel = translate(`categories.status.${status}`, {
    score: bestScore,
    total: QUESTION_COUNT,
  });
  const stars = status === "completed" && <ScoreStars score={bestScore} />;
  const preview = lesson.phrases.slice(0, PREVIEW_PHRASE_COUNT).map(({ hanzi }) => hanzi);
  return (
    <TouchableCard
      aria-label={`${numberLabel}, ${title}, ${statusLabel}`}
      isHighlighted={status === "available"}
      onPress={() =>
        status === "locked" ? dispatch(showToast("lessonLocked")) : openLesson(lesson)
      }
      style={styles.row}
    >
      <View style={[styles.icon, styles[status]]}>{STATUS_ICONS[status]}</View>
      <View style={styles.text}>
        <AppText variant="caption" color={COLORS.secondaryText}>
          {numberLabel}
        </AppText>
        <AppText variant="label" color={status === "locked" ? COLORS.secondaryText : COLORS.text}>
          {title}
        </AppText>
        {status === "available" && (
          <CantoneseText size={14} color={COLORS.secondaryText} numberOfLines={1}>
            {preview.join(" · ")}
          </CantoneseText>
        )}
        {isSingleColumn && stars}
      </View>
      {!isSingleColumn && stars}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 14 },
  icon: {
    width: 40,
    height: 40,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  completed: { backgroundColor: withOpacity(COLORS.success, 0.14) },
  available: { backgroundColor: COLORS.accent, ...createGlowStyle(COLORS.accent) },
  locked: { backgroundColor: withOpacity(COLORS.text, 0.06) },
  text: { flex: 1, gap: 3 },
  stars: { flexDirection: "row" },
});
