import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {parseNumber} from '../../geometry';
import Button from '../Button';
import Dialog from '../Dialog';
import FormTextField from '../FormTextField';
import Label from '../Label';
import Row from '../Row';

const styles = {
  fields: {alignItems: 'flex-start', gap: 12},
  field: {flex: 1},
};

function createRangeSchema({pageCount, maxPageCount}) {
  const pageSchema = z
    .string()
    .transform(parseNumber)
    .refine(
      (page) => Number.isInteger(page) && page >= 1 && page <= pageCount,
      {message: `Enter a page from 1 to ${pageCount}`, abort: true},
    );
  if (maxPageCount === 1) return z.object({pageFrom: pageSchema});
  return z
    .object({pageFrom: pageSchema, pageTo: pageSchema})
    .refine(({pageFrom, pageTo}) => pageFrom <= pageTo, {
      path: ['pageTo'],
      message: 'This comes before the first page',
    })
    .refine(({pageFrom, pageTo}) => pageTo - pageFrom < maxPageCount, {
      path: ['pageTo'],
      message: `Choose at most ${maxPageCount} pages`,
    });
}

/** Asks for `{pageFrom, pageTo}`, or only for `pageFrom` if `maxPageCount` is 1. */
export default function PageRangeDialog({
  pageCount,
  maxPageCount,
  onConfirm,
  onCancel,
}) {
  const isSinglePage = maxPageCount === 1;
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(createRangeSchema({pageCount, maxPageCount})),
    defaultValues: {
      pageFrom: '1',
      pageTo: String(Math.min(pageCount, maxPageCount)),
    },
  });
  const submitRange = handleSubmit((range) => onConfirm(range));
  const fieldProps = {
    control,
    style: styles.field,
    inputMode: 'numeric',
    selectTextOnFocus: true,
    onSubmitEditing: submitRange,
  };
  const actions = (
    <>
      <Button label="Cancel" onPress={onCancel} />
      <Button label="Continue" variant="primary" onPress={submitRange} />
    </>
  );
  return (
    <Dialog
      title={isSinglePage ? 'Which page?' : 'Which pages?'}
      actions={actions}
      onDismiss={onCancel}>
      <Label>
        This file has {pageCount} pages.
        {!isSinglePage &&
          pageCount > maxPageCount &&
          ` A document holds up to ${maxPageCount}, so choose a range.`}
      </Label>
      <Row style={styles.fields}>
        <FormTextField
          name="pageFrom"
          label={isSinglePage ? 'Page' : 'From page'}
          {...fieldProps}
        />
        {!isSinglePage && (
          <FormTextField name="pageTo" label="To page" {...fieldProps} />
        )}
      </Row>
    </Dialog>
  );
}
