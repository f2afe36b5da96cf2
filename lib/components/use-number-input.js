import {useState} from 'react';

import {parseNumber} from '../geometry';

/** Allows the unit that the field shows, such as "%" or " EV", to be typed too. */
function parseNumberWithSuffix(text) {
  return parseNumber(text.replace(/[^\d.,]+$/, ''));
}

/** Returns TextInput props that commit a typed number on blur, and the error of an invalid one. */
export function useNumberInput({
  value,
  min = -Infinity,
  max = Infinity,
  formatValue,
  parseValue = parseNumberWithSuffix,
  onCommit,
}) {
  const [typedText, setTypedText] = useState(null);
  const [error, setError] = useState(null);

  function findErrorMessage(number) {
    if (!Number.isFinite(number))
      return `Enter a number, such as ${formatValue(value)}`;
    if (number < min) return `Enter ${formatValue(min)} or more`;
    return number > max ? `Enter ${formatValue(max)} or less` : null;
  }

  function commitText() {
    if (typedText === null) return;
    const number = parseValue(typedText);
    const message = findErrorMessage(number);
    setError(message && {message, value});
    setTypedText(null);
    if (!message) onCommit(number);
  }

  return {
    errorMessage: error?.value === value ? error.message : null,
    inputProps: {
      value: typedText ?? formatValue(value),
      onChangeText: setTypedText,
      onBlur: commitText,
      // The numeric keypads have no minus sign or unit letters.
      keyboardType: 'numbers-and-punctuation',
      returnKeyType: 'done',
      autoCapitalize: 'none',
      autoCorrect: false,
      selectTextOnFocus: true,
    },
  };
}
