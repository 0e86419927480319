import { useFormik, type FormikHelpers, type FormikValues } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import type { z } from 'zod';
import { describeError } from './describe-error';
import { ApiError } from './handheld/api/api-error';
import { useAction } from './use-action';

type FieldName<Values> = keyof Values & string;

interface ZodFormOptions<Values, Output> {
  schema: z.ZodType<Output, Values>;
  initialValues: NoInfer<Values>;
  /** One translated message per field that can fail `schema`. */
  errorMessages: Partial<Record<FieldName<NoInfer<Values>>, string>>;
  /** The field beside which to show an `ApiError` from `onSubmit`, by error code. */
  fieldByErrorCode?: Partial<Record<ApiError['code'], FieldName<NoInfer<Values>>>>;
  /** Receives the parsed values. A rejection that belongs to no field becomes `submitError`. */
  onSubmit: (output: Output) => unknown;
}

/** Formik, validated by the zod schema that the server also uses. Field errors appear after the first submit. */
export function useZodForm<Values extends FormikValues, Output>(options: ZodFormOptions<Values, Output>) {
  const { schema, initialValues, fieldByErrorCode, onSubmit } = options;
  const errorMessages: Partial<Record<string, string>> = options.errorMessages;
  const inputs = useRef<Partial<Record<keyof Values, TextInput | null>>>({});

  function validateValues(values: Values) {
    const issues = schema.safeParse(values).error?.issues ?? [];
    return Object.fromEntries(issues.map(({ path, message }) => [path[0], errorMessages[String(path[0])] ?? message]));
  }

  const focusField = (name: FieldName<Values>) => inputs.current[name]?.focus();

  const submission = useAction(async (values: Values, { setFieldError }: FormikHelpers<Values>) => {
    try {
      await onSubmit(schema.parse(values));
    } catch (error) {
      const fieldName = error instanceof ApiError && fieldByErrorCode?.[error.code];
      if (!fieldName) throw error;
      setFieldError(fieldName, describeError(error));
      focusField(fieldName);
    }
  });

  const formik = useFormik<Values>({ initialValues, validate: validateValues, onSubmit: submission.run });

  const setValue = <Name extends FieldName<Values>>(name: Name, value: Values[Name]) =>
    void formik.setFieldValue(name, value);

  function getError(name: FieldName<Values>) {
    const { touched, error } = formik.getFieldMeta(name);
    return touched ? error : undefined;
  }

  /** Returns whether `names` are all valid. Otherwise shows their errors and focuses the first, scrolling to it. */
  function validateFields(names: FieldName<Values>[] = Object.keys(formik.values)) {
    const errors = validateValues(formik.values);
    const invalidNames = names.filter((name) => name in errors);
    invalidNames.forEach((name) => void formik.setFieldTouched(name));
    if (invalidNames[0]) focusField(invalidNames[0]);
    return invalidNames.length === 0;
  }

  function submitForm() {
    if (validateFields()) void formik.submitForm();
  }

  /** The keyboard's return key moves to `nextName`, or submits the form if there is none. */
  const getTextFieldProps = (name: FieldName<Values>, nextName?: FieldName<Values>) =>
    ({
      ref: (input: TextInput | null) => void (inputs.current[name] = input),
      value: String(formik.values[name]),
      error: getError(name),
      enterKeyHint: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onChangeText: (text: string) => void formik.setFieldValue(name, text),
      onSubmitEditing: () => (nextName ? focusField(nextName) : submitForm()),
    }) as const;

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: submission.busy,
    submitError: submission.error,
    setValue,
    setValues: (values: Values) => void formik.setValues(values),
    getError,
    validateFields,
    submitForm,
    getTextFieldProps,
  };
}

export type ZodForm<Values extends FormikValues> = ReturnType<typeof useZodForm<Values, unknown>>;
