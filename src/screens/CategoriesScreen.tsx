import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { SectionLabel } from "../components/AppText";
import { CategoryGrid } from "../components/CategoryGrid";
import { LargeHeader, SearchButton } from "../components/Header";
import { LinkCard } from "../components/LinkCard";
import { Screen } from "../components/Screen";
import { COLORS } from "../constants/colors";
import { useTranslator } from "../hooks/useTranslator";
import { useAppSelector } from "../store/hooks";
import { selectBookmarkedPhrases, selectEssentialPhrases } from "../store/selectors";

export function CategoriesScreen(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useTranslator();
  const essentialCount = useAppSelector(selectEssentialPhrases).length;
  const bookmarkCount = useAppSelector(selectBookmarkedPhrases).length;
  return (
    <Screen
      gradientColor={COLORS.accent}
      header={<LargeHeader title={translate("tabs.categories")} action={<SearchButton />} />}
    >
      <LinkCard
        icon="airplane-landing"
        color={COLORS.information}
        title={translate("phrasebook.essentials")}
        subtitle={translate("common.phraseCount", { count: essentialCount })}
        onPress={() => navigation.navigate("Essentials")}
      />
      <LinkCard
        icon="bookmark"
        color={COLORS.xp}
        title={translate("phrasebook.bookmarks")}
        subtitle={translate("common.phraseCount", { count: bookmarkCount })}
        onPress={() => navigation.navigate("Bookmarks")}
      />
      <LinkCard
        icon="waveform"
        color={COLORS.violet}
        title={translate("sounds.title")}
        subtitle={translate("sounds.subtitle")}
        onPress={() => navigation.navigate("Sounds")}
      />
      <SectionLabel>{translate("categories.allCategories")}</SectionLabel>
      <CategoryGrid />
    </Screen>
  );
}
