/** A short form that shows errors beside fields and asks before losing input. */
import { useEffect, useState } from 'react';
import { describeError, FieldError } from '../../common/app-error';
import { getText } from '../../i18n/text';
import { Button } from '../Button';
import { TextField, type TextFieldProps } from '../TextField';
import { showDialog, updateDialog, type CloseDialog } from './dialog-store';
import { DialogCard } from './DialogCard';

type FormValues<Name extends string> = Record<Name, string>;

interface Form<Name extends string> {
  title: string;
  message?: string;
  submitLabel?: string;
  fields: Record<Name, TextFieldProps>;
  initialValues: FormValues<Name>;
  /** A rejection keeps the form open. A FieldError selects the field. */
  onSubmit(values: FormValues<Name>): unknown;
}

interface FormDialogProps<Name extends string> {
  form: Form<Name>;
  onClose: CloseDialog<FormValues<Name>>;
}

function FormDialog<Name extends string>({
  form,
  onClose,
}: FormDialogProps<Name>): React.JSX.Element {
  const fieldNames = Object.keys(form.fields) as Name[];
  const [values, setValues] = useState(form.initialValues);
  const [failure, setFailure] = useState<{
    field?: string;
    message: string;
  } | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isDirty = fieldNames.some(
    name => values[name] !== form.initialValues[name],
  );

  useEffect(() => {
    updateDialog({
      onRequestClose: () =>
        isDirty
          ? setIsConfirmingDiscard(isConfirming => !isConfirming)
          : onClose(null),
    });
  }, [isDirty, onClose]);

  async function handleSubmit(): Promise<void> {
    setIsSubmitting(true);
    try {
      await form.onSubmit(values);
      onClose(values);
    } catch (error) {
      setFailure({
        field: error instanceof FieldError ? error.field : fieldNames[0],
        message: describeError(error),
      });
      setIsSubmitting(false);
    }
  }

  if (isConfirmingDiscard) {
    return (
      <DialogCard
        title={getText('form.discard.title')}
        closeLabel={getText('form.discard.keep')}
        action={
          <Button
            variant="destructive"
            label={getText('action.discard')}
            onPress={() => onClose(null)}
          />
        }
      />
    );
  }
  return (
    <DialogCard
      title={form.title}
      message={form.message}
      action={
        <Button
          label={form.submitLabel ?? getText('action.save')}
          disabled={isSubmitting}
          onPress={handleSubmit}
        />
      }
    >
      {fieldNames.map((name, index) => (
        <TextField
          key={name}
          {...form.fields[name]}
          autoFocus={index === 0}
          value={values[name]}
          errorMessage={
            failure?.field === name
              ? failure.message
              : form.fields[name].errorMessage
          }
          onChangeText={text =>
            setValues(current => ({ ...current, [name]: text }))
          }
          onSubmitEditing={
            form.fields[name].multiline || isSubmitting
              ? undefined
              : handleSubmit
          }
        />
      ))}
    </DialogCard>
  );
}

/** Resolves to the submitted values, or null when the user cancels. */
export function showForm<Name extends string>(
  form: Form<Name>,
): Promise<FormValues<Name> | null> {
  return showDialog(closeDialog => (
    <FormDialog form={form} onClose={closeDialog} />
  ));
}
