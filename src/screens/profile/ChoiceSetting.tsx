import { useState, type ReactElement } from "react";
import { BottomSheet } from "../../components/BottomSheet";
import type { PictogramName } from "../../components/Icon";
import { RadioRow } from "../../components/RadioRow";
import { SettingsRow } from "../../components/SettingsRow";
import type { Settings } from "../../domain/settings";
import { useSaveSettings } from "../../hooks/useSaveSettings";
import { useAppSelector } from "../../store/hooks";

interface ChoiceSettingProps<Name extends keyof Settings> {
  name: Name;
  icon: PictogramName;
  label: string;
  options: { value: Settings[Name]; label: string; description?: string }[];
  onSaved?(): void;
}

/** A settings row that opens a sheet of options. */
export function ChoiceSetting<Name extends keyof Settings>({
  name,
  icon,
  label,
  options,
  onSaved,
}: ChoiceSettingProps<Name>): ReactElement {
  const saveSettings = useSaveSettings();
  const currentValue = useAppSelector((state) => state.settings[name]);
  const [isOpen, setIsOpen] = useState(false);
  const currentOption = options.find((option) => option.value === currentValue);

  function selectValue(value: Settings[Name]): void {
    setIsOpen(false);
    saveSettings({ [name]: value }, onSaved);
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        value={currentOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          {options.map((option) => (
            <RadioRow
              key={option.label}
              label={option.label}
              description={option.description}
              isSelected={option === currentOption}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
