import { useFormik } from "formik";
import type { ReactElement, ReactNode } from "react";
import type { TextInputProps } from "react-native";
import { object, type StringSchema } from "yup";
import { Button } from "../../components/Button";
import { Header } from "../../components/Header";
import type { PictogramName } from "../../components/Icon";
import { Screen } from "../../components/Screen";
import { Introduction } from "../../components/StateMessage";
import { TextField } from "../../components/TextField";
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
      <Introduction {...introduction} />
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
