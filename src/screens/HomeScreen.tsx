import type { ReactElement } from "react";
import { SectionLabel } from "../components/AppText";
import { CategoryGrid } from "../components/CategoryGrid";
import { Screen } from "../components/Screen";
import { COLORS } from "../constants/colors";
import { useCelebrationOnFocus } from "../hooks/useCelebrationOnFocus";
import { useTranslator } from "../hooks/useTranslator";
import { ContinueLessonCard } from "./home/ContinueLessonCard";
import { GreetingHeader } from "./home/GreetingHeader";
import { SoundsOffer } from "./home/SoundsOffer";
import { StartReviewButton } from "./home/StartReviewButton";
import { TodayCard } from "./home/TodayCard";

export function HomeScreen(): ReactElement {
  const { translate } = useTranslator();
  useCelebrationOnFocus();
  return (
    <Screen gradientColor={COLORS.accent} header={<GreetingHeader />}>
      <TodayCard />
      <StartReviewButton />
      <ContinueLessonCard />
      <SoundsOffer />
      <SectionLabel>{translate("tabs.categories")}</SectionLabel>
      <CategoryGrid />
    </Screen>
  );
}
