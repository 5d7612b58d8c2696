import type { ReactElement } from "react";
import { Header } from "../components/Header";
import { Screen } from "../components/Screen";
import { TextSection } from "../components/TextSection";
import { useTranslator } from "../hooks/useTranslator";

const SECTIONS = [
  { name: "phrases", icon: "message-text" },
  { name: "fonts", icon: "format-font" },
  { name: "icons", icon: "shape" },
  { name: "data", icon: "book-open-variant" },
] as const;

export function CreditsScreen(): ReactElement {
  const { translate } = useTranslator();
  return (
    <Screen header={<Header title={translate("credits.title")} />}>
      {SECTIONS.map(({ name, icon }) => (
        <TextSection
          key={name}
          icon={icon}
          heading={translate(`credits.${name}.heading`)}
          body={translate(`credits.${name}.body`)}
        />
      ))}
    </Screen>
  );
}
