import type { ClassConstructor } from 'class-transformer';
import { useFormik, type FormikErrors } from 'formik';
import { useState } from 'react';
import { checkInput, localizeProblems } from '@shopbell/shared/input/check-input';
import { CallFailure } from '../../services/callFailure';
import { useDisplayLanguage } from '../useDisplayLanguage';

interface Options<Values, Input> {
  /** The endpoint's input class: the form refuses what the server would, in the same words. */
  shape: ClassConstructor<Input>;
  initialValues: Values;
  submit: (input: Input) => Promise<unknown>;
}

export function useForm<Values extends object, Input>({
  shape,
  initialValues,
  submit,
}: Options<Values, Input>) {
  const language = useDisplayLanguage();
  const [failure, setFailure] = useState<string>();
  const [saved, setSaved] = useState(initialValues);

  const formik = useFormik<Values>({
    initialValues,
    validateOnChange: false,
    async onSubmit(values, { setErrors }) {
      // A problem with something that is not one of the fields is shown for the form as a whole.
      function show(fields: Record<string, string>) {
        setErrors(fields as FormikErrors<Values>);
        setFailure(Object.entries(fields).find(([name]) => !(name in values))?.[1]);
      }

      const checked = checkInput(shape, values);
      show(checked.ok ? {} : localizeProblems(checked.problems, language));
      if (!checked.ok) return;
      try {
        await submit(checked.value);
        // A `submit` that resets the form has already said what counts as saved.
        setSaved(latest => (latest === saved ? values : latest));
      } catch (error) {
        if (!(error instanceof CallFailure)) throw error;
        if (error.fields) show(error.fields);
        else setFailure(error.message);
      }
    },
  });

  return {
    values: formik.values,
    /** Spread onto a field: `<InputField {...form.field('name')} />`. */
    field: <Name extends keyof Values & string>(name: Name) => ({
      value: formik.values[name],
      error: formik.errors[name] as string | undefined,
      onChange: (value: Values[Name]) => {
        formik.setFieldError(name, undefined);
        void formik.setFieldValue(name, value);
      },
    }),
    submit: () => void (formik.isSubmitting || formik.submitForm()),
    reset: (values: Values = initialValues) => {
      formik.resetForm({ values });
      setSaved({ ...values });
      setFailure(undefined);
    },
    busy: formik.isSubmitting,
    /** Whether anything differs from what was last saved. */
    changed: JSON.stringify(formik.values) !== JSON.stringify(saved),
    failure,
  };
}
