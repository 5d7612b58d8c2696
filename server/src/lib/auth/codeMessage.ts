import type { Language } from "../../schemas/common.js";

const TEXTS: Record<Language, { subject: string; instruction: string; disclaimer: string }> = {
  en: {
    subject: "Your Hou Lek sign-in code",
    instruction: "Enter this code in Hou Lek to sign in. It expires in 10 minutes.",
    disclaimer: "If you didn't ask for a code, you can ignore this e-mail.",
  },
  "zh-Hant": {
    subject: "你的 Hou Lek 登入驗證碼",
    instruction: "請在 Hou Lek 輸入以下驗證碼登入。驗證碼在 10 分鐘內有效。",
    disclaimer: "如果你沒有要求驗證碼，請忽略這封電郵。",
  },
  "zh-Hans": {
    subject: "你的 Hou Lek 登录验证码",
    instruction: "请在 Hou Lek 中输入以下验证码登录。验证码 10 分钟内有效。",
    disclaimer: "如果这不是你本人的操作，请忽略此邮件。",
  },
  ja: {
    subject: "Hou Lek のログインコード",
    instruction: "Hou Lek に次のコードを入力してログインしてください。有効期限は10分です。",
    disclaimer: "お心当たりがない場合は、このメールを破棄してください。",
  },
  ko: {
    subject: "Hou Lek 로그인 코드",
    instruction: "Hou Lek에 아래 코드를 입력해 로그인하세요. 코드는 10분 동안 유효해요.",
    disclaimer: "코드를 요청하지 않았다면 이 메일은 무시해도 돼요.",
  },
  es: {
    subject: "Tu código de acceso a Hou Lek",
    instruction: "Escribe este código en Hou Lek para iniciar sesión. Vence en 10 minutos.",
    disclaimer: "Si no pediste un código, puedes ignorar este correo.",
  },
  pt: {
    subject: "Seu código de acesso ao Hou Lek",
    instruction: "Digite este código no Hou Lek para entrar. Ele expira em 10 minutos.",
    disclaimer: "Se você não pediu um código, pode ignorar este e-mail.",
  },
};

export function buildCodeMessage(
  code: string,
  language: Language,
): { subject: string; text: string } {
  const { subject, instruction, disclaimer } = TEXTS[language];
  return { subject: `${subject}: ${code}`, text: `${instruction}\n\n${code}\n\n${disclaimer}\n` };
}
