import { COLORS } from "./colors";

export interface CategoryStyle {
  color: string;
  /** A Cantonese word drawn faintly on the category's tile. */
  watermark: string;
}

const CATEGORY_STYLES: Record<string, CategoryStyle | undefined> = {
  greetings: { color: COLORS.accentText, watermark: "招呼" },
  numbers: { color: COLORS.information, watermark: "數字" },
  family: { color: COLORS.violet, watermark: "屋企" },
  food: { color: COLORS.streak, watermark: "飲食" },
  shopping: { color: COLORS.success, watermark: "買嘢" },
  transport: { color: COLORS.xp, watermark: "交通" },
  "weather-time": { color: COLORS.information, watermark: "天氣" },
  health: { color: COLORS.pink, watermark: "健康" },
  emotions: { color: COLORS.xp, watermark: "心情" },
  "daily-life": { color: COLORS.teal, watermark: "日常" },
  work: { color: COLORS.violet, watermark: "返工" },
  housing: { color: COLORS.streak, watermark: "住屋" },
  technology: { color: COLORS.information, watermark: "手機" },
  banking: { color: COLORS.success, watermark: "銀行" },
  clothing: { color: COLORS.pink, watermark: "衫褲" },
  hobbies: { color: COLORS.teal, watermark: "玩樂" },
  education: { color: COLORS.xp, watermark: "讀書" },
  "adjectives-verbs": { color: COLORS.violet, watermark: "字詞" },
  slang: { color: COLORS.accentText, watermark: "潮語" },
  travel: { color: COLORS.information, watermark: "旅行" },
};

/** A category that arrives in a content update gets the default style. */
export function getCategoryStyle(categoryId: string): CategoryStyle {
  return CATEGORY_STYLES[categoryId] ?? { color: COLORS.accentText, watermark: "" };
}
