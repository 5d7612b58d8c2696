import { useFormik } from "formik";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, type TextInputProps } from "react-native";
import { object, type StringSchema } from "yup";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Header } from "../../components/Header";
import type { PictogramName } from "../../components/Icon";
import { Screen } from "../../components/Screen";
import { Introduction } from "../../components/StateMessage";
import { TextField } from "../../components/TextField";
import { COLORS } from "../../constants/colors";
import { useRequest } from "../../hooks/useRequest";

interface FieldFormScreenProps {
  headerTitle: string;
  introduction: { icon: PictogramName; title: string; message: string };
  field: TextInputProps & { label: string; hint?: string };
  initialValue?: string;
  schema: StringSchema<string | undefined>;
  submitLabel: string;
  /** A rejection is shown beside the field. */
  onSubmit(value: string): Promise<unknown>;
  children?: ReactNode;
}

/** On a shorter screen the full introduction would push the field under the keyboard. */
const MIN_HEIGHT_FOR_INTRODUCTION = 800;

/** A screen with one text field. It validates on submit and never rewrites the typed text. */
export function FieldFormScreen({
  headerTitle,
  introduction,
  field,
  initialValue = "",
  schema,
  submitLabel,
  onSubmit,
  children,
}: FieldFormScreenProps): ReactElement {
  const { isPending, errorMessage, sendRequest, clearError } = useRequest();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_INTRODUCTION;
  const form = useFormik({
    initialValues: { text: initialValue },
    validationSchema: object({ text: schema }),
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: ({ text }) => sendRequest(() => onSubmit(text)),
  });

  function changeText(text: string): void {
    void form.setFieldValue("text", text);
    form.setErrors({});
    clearError();
  }

  return (
    <Screen
      header={<Header title={headerTitle} />}
      footer={<Button label={submitLabel} isLoading={isPending} onPress={form.submitForm} />}
    >
      {isCompact ? (
        <AppText color={COLORS.secondaryText}>{introduction.message}</AppText>
      ) : (
        <Introduction {...introduction} />
      )}
      <TextField
        autoFocus
        {...field}
        value={form.values.text}
        error={form.errors.text ?? errorMessage}
        onChangeText={changeText}
        onSubmitEditing={() => form.submitForm()}
        submitBehavior="submit"
      />
      {children}
    </Screen>
  );
}
