/**
 * An operator is called with the Interpreter and its operands, and can return a task.
 * @typedef {(scope: Interpreter, operands: PdfValue[]) => Generator | undefined} Operator
 */

/** Returns an operator that passes on its last `count` operands. As in viewers, it does nothing unless they are numbers. */
export function withNumbers(count, operator) {
  return (scope, operands) => {
    const numbers = operands.length > count ? operands.slice(-count) : operands;
    return numbers.length === count && numbers.every(Number.isFinite)
      ? operator(scope, numbers)
      : undefined;
  };
}
