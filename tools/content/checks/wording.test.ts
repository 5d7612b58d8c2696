import { createPhrase } from "../testFixtures";
import { checkWording } from "./wording";

const getRules = (hanzi) => checkWording(createPhrase({ hanzi })).map(({ rule }) => rule);

test.each(
  (
    "我是學生 但是好貴 我不食 我沒有錢 我的電話 食了飯 我在屋企 他們 這個 你去嗎 冇食咗 " +
    "今天好熱 現在幾點 我喜歡你 開空調 唔該買單 我要上班 不過我不去 我的的士"
  ).split(" "),
)("%s is Mandarin", (hanzi) => {
  expect(getRules(hanzi)).toContain("mandarin");
});

test.each(
  (
    "搭的士 不過好貴 不如走啦 於是佢走咗 是但啦 派利是 實在太好 我了解 目的地 的確係 其他人 " +
    "彈結他 去酒吧 你好嗎 冇咗 有冇食咗 下班車幾點 最低工資 如果個天落雨 防曬"
  ).split(" "),
)("%s is Cantonese", (hanzi) => {
  expect(getRules(hanzi)).toEqual([]);
});

test.each(["俾錢", "揾食", "果個人"])("%s has a nonstandard spelling", (hanzi) => {
  expect(getRules(hanzi)).toEqual(["spelling"]);
});
