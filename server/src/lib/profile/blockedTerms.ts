// All terms are in lower case and have no Latin accents.

const splitTerms = (...lines: string[]): string[] => lines.flatMap((line) => line.split(" "));

/** Terms of obscenity's English list whose patterns also match names, such as Yamashita. */
export const AMBIGUOUS_ENGLISH_TERMS = new Set(
  splitTerms(
    "abo abeed anal anus arse ass boob chink cock cuck cum dick dyke fag hooker kike negro orgy",
    "penis piss porn prick rape scat semen sex shit tit turd twat wank",
  ),
);

/** Blocked only as a whole word. */
export const BLOCKED_WORDS = new Set(
  splitTerms(
    // English
    "anal anus arse ass boob boobs chink cock cocks cuck cum fag fags hitler nazi orgy penis piss prick",
    "porn porno rape rapist sex shit shits shitty tits turd twat wank wanker",
    // Spanish
    "cabron chinga culo joder marica maricon pendeja pendejo polla puta putas puto verga zorra",
    // Portuguese
    "bosta cuzao foda foder merda porra punheta viado xoxota",
    // Romanized Cantonese and Mandarin
    "dllm dnlm pukgai pokgai shabi",
    // Impersonation of the service
    "admin administrator moderator",
  ),
);

/** Blocked inside a word, and when written as several words. */
export const BLOCKED_SUBSTRINGS = splitTerms(
  // English
  "arsehole asshole bullshit cocksuck dickhead dumbass faggot fuck nigger shithead",
  // Spanish
  "chingada gilipollas hijodeputa hijueputa mierda putamadre",
  // Portuguese
  "arrombado boceta buceta caralho filhodaputa fodase putaria",
  // Cantonese
  "屌 𨳒 撚 𨶙 閪 㞗 𨳊 𨳍 仆街 扑街 冚家鏟 冚家剷 冚家富貴 戇鳩 戇柒 笨柒 on9 你老母 賓周 死全家",
  "diulei diunei hamgachan",
  // Mandarin
  "肏 屄 操你 幹你 干你娘 他媽的 他妈的 草泥馬 草泥马 傻逼 煞笔 雞巴 鸡巴 婊子 賤人 贱人 王八蛋",
  "支那 強姦 强奸 caonima",
  // Japanese
  "死ね 殺す ちんこ チンコ ちんぽ チンポ まんこ マンコ セックス レイプ きちがい キチガイ くそやろう クソ野郎",
  // Korean
  "씨발 시발 씨팔 개새끼 병신 좆 지랄 섹스 창녀 쪽바리 짱깨 느금마",
);

/** Removed before matching: patterns of real names and words that contain a blocked term. */
export const ALLOWED_SUBSTRINGS = [
  // Fuk Wah, Fukuda, Fu Ming, Bich Ngoc
  "fuk(?!c|er|ing| ?you| u\\b| off)",
  "\\bfu\\b(?! c?k\\b| king)",
  "\\bbich\\b",
  "scunthorpe",
  "niger(?=ia|\\b)",
  // Jason99
  "(?<=[a-z])on(?=9)",
  "パチンコ",
  "ぱちんこ",
  "시발점",
];
