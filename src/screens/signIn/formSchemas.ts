import { string, type StringSchema } from "yup";
import { getDisplayNameProblem } from "../../domain/displayName";
import { normalizeCode, normalizeEmail, SIGN_IN_CODE_LENGTH } from "../../domain/signIn";
import type { Translator } from "../../i18n/translator";

const MAX_EMAIL_LENGTH = 254;

export function createEmailSchema({ translate }: Translator): StringSchema<string> {
  const message = translate("signIn.emailInvalid");
  return string()
    .transform(normalizeEmail)
    .required(message)
    .max(MAX_EMAIL_LENGTH, message)
    .email(message)
    .matches(/@.+\./, message);
}

export function createCodeSchema({ translate }: Translator): StringSchema<string> {
  const message = translate("signIn.codeInvalid");
  return string()
    .transform(normalizeCode)
    .required(message)
    .length(SIGN_IN_CODE_LENGTH, message)
    .matches(/^\d+$/, message);
}

export function createDisplayNameSchema({
  translate,
}: Translator): StringSchema<string | undefined> {
  return string().test((name = "", context) => {
    const problem = getDisplayNameProblem(name);
    return (
      problem === null || context.createError({ message: translate(`displayName.${problem}`) })
    );
  });
}
