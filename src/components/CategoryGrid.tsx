import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getCategoryStyle } from "../constants/categoryStyles";
import { COLORS, withOpacity } from "../constants/colors";
import { getCategoryProgress } from "../domain/lessonProgress";
import type { LibraryCategory } from "../domain/library";
import { useTranslator } from "../hooks/useTranslator";
import { useAppSelector } from "../store/hooks";
import { selectCompletedLessons, selectLibrary } from "../store/selectors";
import { AppText, CantoneseText } from "./AppText";
import { TouchableCard } from "./Card";
import { Grid } from "./Grid";
import { IconTile, toPictogramName } from "./Icon";
import { ProgressBar } from "./ProgressBar";

function CategoryTile({ category }: { category: LibraryCategory }): ReactElement {
  const navigation = useNavigation();
  const { language, translate, formatPercent } = useTranslator();
  const fraction = useAppSelector((state) => {
    const progress = getCategoryProgress(category, selectCompletedLessons(state));
    return progress.learnedCount / progress.phraseCount;
  });
  const { color, watermark } = getCategoryStyle(category.id);
  const name = category.names[language];
  const percent = formatPercent(fraction);
  return (
    <TouchableCard
      aria-label={translate("categories.tileLabel", { name, percent })}
      onPress={() => navigation.navigate("Category", { categoryId: category.id })}
      style={styles.tile}
    >
      <CantoneseText
        aria-hidden
        allowFontScaling={false}
        size={36}
        color={withOpacity(color, 0.14)}
        style={styles.watermark}
      >
        {watermark}
      </CantoneseText>
      <IconTile name={toPictogramName(category.icon)} color={color} size={40} />
      <AppText variant="detail" weight={600} style={styles.name}>
        {name}
      </AppText>
      <View style={styles.progress}>
        <View style={styles.bar}>
          <ProgressBar fraction={fraction} color={color} />
        </View>
        <AppText variant="caption" color={COLORS.secondaryText}>
          {percent}
        </AppText>
      </View>
    </TouchableCard>
  );
}

export const CategoryGrid = memo(function CategoryGrid() {
  const { categories } = useAppSelector(selectLibrary);
  return (
    <Grid>
      {categories.map((category) => (
        <CategoryTile key={category.id} category={category} />
      ))}
    </Grid>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, paddingBottom: 10 },
  watermark: { position: "absolute", top: 9, right: 8 },
  name: { marginTop: 9 },
  progress: { marginTop: "auto", flexDirection: "row", alignItems: "center", gap: 8 },
  bar: { flex: 1 },
});
