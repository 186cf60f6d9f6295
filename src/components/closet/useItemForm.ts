import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useEffect } from 'react';

import { type ItemFormFields, itemFormSchema, type ItemFormValues } from '../../domain/itemForm';

type Options = {
  /** May change while the form is open, when tags or a sync arrive. Keep its identity stable. */
  baseValues: ItemFormValues;
  onEdit?: (edit: Partial<ItemFormValues>) => void;
  onSubmit: (fields: ItemFormFields) => void | Promise<void>;
};

export type ItemForm = ReturnType<typeof useItemForm>;

/** A form whose fields follow `baseValues` until the user edits them. */
export function useItemForm({ baseValues, onEdit, onSubmit }: Options) {
  const form = useForm({
    defaultValues: baseValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: itemFormSchema },
    listeners: {
      onChange: ({ fieldApi }) => onEdit?.({ [fieldApi.name]: fieldApi.state.value }),
    },
    onSubmit: ({ value }) => onSubmit(itemFormSchema.parse(value)),
  });

  useEffect(() => {
    for (const name of Object.keys(baseValues) as (keyof ItemFormValues)[]) {
      if (!form.getFieldMeta(name)?.isDirty && form.getFieldValue(name) !== baseValues[name]) {
        form.setFieldValue(name, baseValues[name], {
          dontUpdateMeta: true,
          dontRunListeners: true,
        });
      }
    }
  }, [form, baseValues]);

  return form;
}
