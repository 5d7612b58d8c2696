import type { ReactElement } from "react";
import { Header } from "../components/Header";
import { Screen } from "../components/Screen";
import { TextSection } from "../components/TextSection";
import { useTranslator } from "../hooks/useTranslator";

const SECTIONS = [
  { name: "device", icon: "cellphone-lock" },
  { name: "server", icon: "cloud-lock" },
  { name: "others", icon: "podium" },
  { name: "tracking", icon: "eye-off" },
  { name: "deletion", icon: "delete" },
] as const;

export function PrivacyScreen(): ReactElement {
  const { translate } = useTranslator();
  return (
    <Screen header={<Header title={translate("privacy.title")} />}>
      {SECTIONS.map(({ name, icon }) => (
        <TextSection
          key={name}
          icon={icon}
          heading={translate(`privacy.${name}.heading`)}
          body={translate(`privacy.${name}.body`)}
        />
      ))}
    </Screen>
  );
}
