import {useCallback, useEffect, useState} from 'react';

import {CancellationError, createId} from '../../runtime';
import PageRangeDialog from './PageRangeDialog';
import PasswordDialog from './PasswordDialog';

const DIALOGS_BY_TYPE = {password: PasswordDialog, pageRange: PageRangeDialog};

/**
 * Returns the `askQuestion` of an import request, and the `questionDialog` element to render, or null.
 * Cancelling the dialog or unmounting cancels the import.
 */
export function useImportQuestions() {
  const [pending, setPending] = useState(null);
  const askQuestion = useCallback(
    (question) =>
      new Promise((resolve, reject) => {
        setPending({
          id: createId(),
          question,
          onConfirm: resolve,
          onCancel: () => reject(new CancellationError()),
        });
      }).finally(() => setPending(null)),
    [],
  );
  useEffect(() => pending?.onCancel, [pending]);

  const QuestionDialog = DIALOGS_BY_TYPE[pending?.question.type];
  const questionDialog = pending && (
    <QuestionDialog
      key={pending.id}
      {...pending.question}
      onConfirm={pending.onConfirm}
      onCancel={pending.onCancel}
    />
  );
  return {askQuestion, questionDialog};
}
