import {useController} from 'react-hook-form';

import TextField from './TextField';

/** A TextField for the field `name` of a react-hook-form `control`. */
export default function FormTextField({control, name, onChangeText, ...props}) {
  const {field, fieldState} = useController({control, name});

  function handleChangeText(text) {
    field.onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={handleChangeText}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}
