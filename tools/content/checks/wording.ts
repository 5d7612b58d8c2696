import type { Phrase } from "../../../src/domain/content";
import { createPhraseProblem } from "../problem";
import type { Problem } from "../problem";

/** A pattern, its Cantonese equivalent, and the space-separated Cantonese words that contain it. */
type WordingRule = [pattern: string, replacement: string, allowedWords?: string];

const MANDARIN_RULES: WordingRule[] = [
  ["是", "係", "於是 是但 是非 是日 是必 利是 尤其是 自以為是 實事求是"],
  [
    "不",
    "唔",
    "不過 不如 不得了 不嬲 不停 不斷 不便 不同 不滿 不安 不足 不良 不幸 不時 不論 不妨 不適 " +
      "不限 不錯 不特止 不知幾 不知不覺 不見不散 不得不 不求人 貨不對辦 已讀不回 不鏽鋼 不銹鋼 大不了 差不多 了不起",
  ],
  ["沒", "冇", "沒收 沒落 沉沒 出沒 埋沒"],
  ["的", "嘅", "的士 的確 的而且確 的式 的骰 的起 目的 紅的 綠的 藍的 飛的 搭的 截的"],
  ["了", "咗 or 喇", "了解 了結 了不起 不得了 大不了"],
  ["在", "喺", "實在 自在 存在 好在 志在 所在 內在 外在 潛在 在乎 在意 在於 在職 在場 在內 在家工作"],
  ["們", "哋"],
  ["[他她它]", "佢", "其他 結他 維他"],
  ["這", "呢"],
  ["那", "嗰", "剎那 那打素"],
  ["哪|誰", "邊 or 邊個", "哪吒"],
  ["[什甚]麼", "咩 or 乜嘢"],
  ["怎", "點"],
  ["很", "好"],
  ["也", "都"],
  ["還[有要]", "仲", "歸還 退還"],
  ["給", "畀", "供給"],
  ["嗎", "a verb-唔-verb question", "好嗎 嗎啡"],
  ["吧", "啦", "酒吧 水吧 清吧 網吧 吧枱"],
  ["吃", "食", "吃力 吃香 吃驚 吃虧"],
  ["喝", "飲", "喝采 喝彩"],
  ["看[見到看一]", "睇"],
  ["(?<!有)冇[^咗晒，]咗", "冇 or 未 without 咗"],
  ["今天", "今日"],
  ["明天", "聽日"],
  ["昨天", "琴日"],
  ["喜歡", "鍾意"],
  ["睡覺", "瞓覺"],
  ["下雨", "落雨"],
  ["謝謝", "多謝 or 唔該"],
  ["東西", "嘢", "東西南北"],
  ["一起", "一齊"],
  ["回家", "返屋企"],
  ["漂亮", "靚"],
  ["多少錢", "幾多錢"],
  ["出租車", "的士"],
  ["公交", "巴士"],
  ["自行車", "單車"],
  ["空調", "冷氣"],
  ["冰箱", "雪櫃"],
  ["土豆", "薯仔"],
  ["買單", "埋單", "買單程 買單車 買單位"],
  ["[上下]班", "返工 or 放工", "上班車 下班車 下班船 下班機"],
  ["工資", "人工", "最低工資"],
];

const SPELLING_RULES: WordingRule[] = [
  ["俾", "畀"],
  ["揾", "搵"],
  ["嗮", "晒"],
  ["檯", "枱"],
  ["噉", "咁"],
  ["果[個度啲陣邊]", "嗰", "如果 生果 結果 蘋果 芒果"],
];

function applyRules(phrase: Phrase, ruleName: string, rules: WordingRule[]): Problem[] {
  return rules.flatMap(([pattern, replacement, allowedWords]) => {
    const text = allowedWords
      ? phrase.hanzi.replace(new RegExp(allowedWords.replaceAll(" ", "|"), "g"), " ")
      : phrase.hanzi;
    const match = text.match(pattern);
    return match ? createPhraseProblem(phrase, ruleName, `${match[0]}: expected ${replacement}`) : [];
  });
}

export function checkWording(phrase: Phrase): Problem[] {
  return [
    ...applyRules(phrase, "mandarin", MANDARIN_RULES),
    ...applyRules(phrase, "spelling", SPELLING_RULES),
  ];
}
