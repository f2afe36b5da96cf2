import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

import {Button, FormTextField} from '../../components';
import {getUserMessage} from '../../runtime';

/** One field and its button. A rejection of `onSubmit(value)` is shown beside the field. */
export default function SingleFieldForm({
  schema,
  name,
  defaultValue = '',
  submitLabel,
  pendingLabel,
  onSubmit,
  ...fieldProps
}) {
  const {
    control,
    handleSubmit,
    setError,
    formState: {isSubmitting},
  } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {[name]: defaultValue},
  });
  const submitForm = handleSubmit((values) =>
    onSubmit(values[name]).catch((error) =>
      setError(name, {
        message: getUserMessage(error, 'That did not work. Please try again.'),
      }),
    ),
  );
  return (
    <>
      <FormTextField
        control={control}
        name={name}
        onSubmitEditing={isSubmitting ? undefined : submitForm}
        {...fieldProps}
      />
      <Button
        label={isSubmitting ? pendingLabel : submitLabel}
        variant="primary"
        disabled={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
