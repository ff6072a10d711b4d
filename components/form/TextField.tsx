import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { radius, space, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

interface TextFieldProps extends FieldProps, InputProps {
  /** An IconButton inside the input's far end. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  aside,
  hint,
  error,
  containerStyle,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, aside, hint, error, containerStyle }}>
      <View>
        <Input
          aria-label={label}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            Boolean(trailing) && styles.shortened,
            focused && styles.focused,
            error !== undefined && styles.invalid,
            style,
          ]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A text field bound to a react-hook-form value. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  shortened: { paddingRight: TOUCH_TARGET + space.xs },
  trailing: { position: 'absolute', top: 0, bottom: 0, right: space.xs, justifyContent: 'center' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
